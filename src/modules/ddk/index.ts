export {DdkResultRow} from './components/DdkResultRow';
export * from './repository';
export * from './types';
