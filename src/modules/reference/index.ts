export * from './categoryIcons';
export * from './components/TopicMatchRow';
export * from './components/TopicListPanel';
export * from './hooks/lazyContent';
export * from './types';
