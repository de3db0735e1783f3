export {TypedConfirmationSheet} from './components/TypedConfirmationSheet';
export * from './repository';
export * from './slice';
export * from './thunks';
export * from './types';
