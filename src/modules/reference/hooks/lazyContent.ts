import {createLazyHook} from './createLazyHook';

export const useReferenceContent = createLazyHook(() => import('../content'));

export const useTopicRenderer = createLazyHook(
  () => import('../components/TopicSections'),
);

export const useTopicSearch = createLazyHook(async () => {
  const [{TOPICS}, {createTopicSearch}] = await Promise.all([
    import('../content'),
    import('../helpers/createTopicSearch'),
  ]);
  return createTopicSearch(TOPICS);
});
