export * from './repository';
export * from './thunks';
export * from './types';
