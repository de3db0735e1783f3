export * from './repository';
export * from './types';
