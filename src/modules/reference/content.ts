import aac from '@assets/reference/aac.json';
import articulation from '@assets/reference/articulation.json';
import dysphagia from '@assets/reference/dysphagia.json';
import fluency from '@assets/reference/fluency.json';
import sources from '@assets/reference/sources.json';
import voice from '@assets/reference/voice.json';
import type {ReferenceTopic} from './types';

/** The tests validate the JSON against `referenceTopicSchema`. */
export const TOPICS = [
  articulation,
  dysphagia,
  voice,
  aac,
  fluency,
].flat() as unknown as ReferenceTopic[];

const CITATIONS_BY_SOURCE_ID: Record<string, string> = sources;

export function getTopic(topicId: string): ReferenceTopic {
  const topic = TOPICS.find(({id}) => id === topicId);
  if (!topic) {
    throw new RangeError(`topicId must be in TOPICS, received ${topicId}`);
  }
  return topic;
}

export function listCitations({sourceIds}: ReferenceTopic): string[] {
  return sourceIds.flatMap(sourceId => CITATIONS_BY_SOURCE_ID[sourceId] ?? []);
}
