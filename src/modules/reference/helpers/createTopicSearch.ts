import MiniSearch, {type SearchResult} from 'minisearch';
import type {ReferenceTopic, SearchTopics, TopicMatch} from '../types';
import {createFuzzyQuery} from './createFuzzyQuery';
import {createExcerpt, highlightTerms, listTerms} from './highlightTerms';
import {listPassages} from './listPassages';

const MAX_QUERY_TERM_COUNT = 12;

interface IndexedTopic {
  topic: ReferenceTopic;
  passages: {text: string; terms: Set<string>}[];
}

/** The first passage with the most matched terms that the title lacks, or else the summary. */
function findBestPassage(
  {topic, passages}: IndexedTopic,
  matchedTerms: string[],
): string {
  const titleTerms = listTerms(topic.title);
  const bodyTerms = matchedTerms.filter(term => !titleTerms.includes(term));
  let best = {text: topic.summary, matchCount: 0};
  for (const {text, terms} of passages) {
    const matchCount = bodyTerms.filter(term => terms.has(term)).length;
    if (matchCount > best.matchCount) {
      best = {text, matchCount};
    }
  }
  return best.text;
}

function createMatch(entry: IndexedTopic, {terms}: SearchResult): TopicMatch {
  return {
    topic: entry.topic,
    title: highlightTerms(entry.topic.title, terms),
    excerpt: createExcerpt(findBestPassage(entry, terms), terms),
  };
}

/** Indexes one topic per task, so that typing is not blocked meanwhile. */
export async function createTopicSearch(
  topics: ReferenceTopic[],
): Promise<SearchTopics> {
  const entriesById = new Map<string, IndexedTopic>();
  const index = new MiniSearch<ReferenceTopic>({
    fields: ['title', 'tags', 'summary', 'body'],
    extractField: (topic, field) =>
      field === 'body'
        ? registerPassages(topic)
        : String(topic[field as 'id' | 'title' | 'tags' | 'summary']),
    tokenize: listTerms,
    processTerm: term => term,
    searchOptions: {
      boost: {title: 6, tags: 4, summary: 2},
      combineWith: 'AND',
      prefix: term => term.length > 1,
    },
  });

  function registerPassages(topic: ReferenceTopic): string {
    const texts = listPassages(topic);
    entriesById.set(topic.id, {
      topic,
      passages: texts.map(text => ({text, terms: new Set(listTerms(text))})),
    });
    return texts.join(' ');
  }

  await index.addAllAsync(topics, {chunkSize: 1});

  return (query, limit) => {
    const terms = listTerms(query).slice(0, MAX_QUERY_TERM_COUNT);
    const exactResults = index.search(terms.join(' '));
    // Typo tolerance is a fallback, so "FEES" does not also list "feel".
    const results =
      exactResults.length > 0
        ? exactResults
        : index.search(createFuzzyQuery(terms));
    const matches = results.slice(0, limit).flatMap(result => {
      const entry = entriesById.get(result.id);
      return entry ? [createMatch(entry, result)] : [];
    });
    return {matches, totalCount: results.length};
  };
}
