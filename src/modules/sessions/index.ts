export * from './helpers/accuracy';
export * from './helpers/createSession';
export * from './helpers/mastery';
export * from './hooks/useGoalResults';
export * from './hooks/useSessionRecord';
export * from './repository';
export * from './thunks';
export * from './types';
