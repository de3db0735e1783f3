export * from './helpers/createGoal';
export * from './helpers/goalRules';
export * from './repository';
export * from './slice';
export * from './thunks';
export * from './types';
