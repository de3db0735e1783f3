import {subDays} from 'date-fns/subDays';
import type {Client} from '@modules/clients';
import {calculateFluencyMetrics, type FluencySample} from '@modules/fluency';

const MS_PER_WORD = 560;
const TRANSCRIPT =
  'So on Saturday we went to my cousin’s house and um we built a fort out of the couch cushions. It kept falling down because the dog wanted to get in. Then we had tacos and I got to pick the movie.';

const HISTORY = [
  {
    dayCount: 132,
    wordCount: 212,
    sldCount: 24,
    notes: 'Baseline conversation. Eye blinks with most blocks.',
  },
  {dayCount: 104, wordCount: 248, sldCount: 22, notes: ''},
  {dayCount: 76, wordCount: 305, sldCount: 22, notes: 'Story retell.'},
  {
    dayCount: 53,
    wordCount: 281,
    sldCount: 21,
    notes: 'Tired after a field trip.',
  },
  {dayCount: 28, wordCount: 320, sldCount: 17, notes: ''},
  {
    dayCount: 4,
    wordCount: 312,
    sldCount: 12,
    notes:
      'Conversation about the weekend. Used pull-outs twice without a prompt.',
  },
];

/** A school year of improving samples; the second has no recording. */
export function generateFluencySamples(
  client: Client,
  now: number,
): FluencySample[] {
  return HISTORY.map(({dayCount, wordCount, sldCount, notes}, index) => {
    const id = `fluency-${client.id}-${index}`;
    const getShare = (fraction: number) => Math.round(sldCount * fraction);
    const counts = {
      partWordRepetition: getShare(0.4),
      wholeWordRepetition: getShare(0.2),
      prolongation: getShare(0.15),
      block: getShare(0.25),
      brokenWord: index < 2 ? 1 : 0,
      tensePause: 0,
      phraseRepetition: 1 + (index % 3),
      revision: 3 - (index % 2),
      interjection: 9 - index,
    };
    const hasRecording = index !== 1;
    return {
      id,
      clientId: client.id,
      date: subDays(now, dayCount).getTime(),
      counts,
      wordCount,
      audioUri: hasRecording ? `${id}.m4a` : null,
      audioDurationMs: hasRecording ? wordCount * MS_PER_WORD : undefined,
      transcript: hasRecording ? TRANSCRIPT : null,
      notes,
      ...calculateFluencyMetrics(counts, wordCount),
    };
  });
}
