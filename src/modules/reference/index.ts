export * from './categoryIcons';
export * from './components/TopicMatchRow';
export * from './components/TopicRow';
export * from './hooks/lazyContent';
export * from './types';
