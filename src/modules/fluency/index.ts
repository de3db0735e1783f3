export {FluencyProgressPanel} from './components/FluencyProgressPanel';
export * from './repository';
export * from './thunks';
export * from './types';
