import {useLazyModule} from '@hooks/useLazyModule';
import type {SearchTopics} from '../types';

type Content = typeof import('../content');
type Renderer = typeof import('../components/TopicSections');

let searchPromise: Promise<{searchTopics: SearchTopics}> | undefined;

const loadContent = (): Promise<Content> => import('../content');
const loadRenderer = (): Promise<Renderer> =>
  import('../components/TopicSections');

async function buildSearch(): Promise<{searchTopics: SearchTopics}> {
  const {TOPICS} = await loadContent();
  const {createTopicSearch} = await import('../helpers/createTopicSearch');
  return {searchTopics: await createTopicSearch(TOPICS)};
}

function loadSearch(): Promise<{searchTopics: SearchTopics}> {
  searchPromise ??= buildSearch();
  return searchPromise;
}

export function useReferenceContent(): Content | undefined {
  return useLazyModule(loadContent);
}

export function useTopicRenderer(): Renderer | undefined {
  return useLazyModule(loadRenderer);
}

/** Builds the index once, on first use. Undefined until it is complete. */
export function useTopicSearch(): SearchTopics | undefined {
  return useLazyModule(loadSearch)?.searchTopics;
}
