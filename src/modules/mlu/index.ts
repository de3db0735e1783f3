export {MluProgressPanel} from './components/MluProgressPanel';
export * from './repository';
export * from './types';
