export {CaseloadRow} from './components/CaseloadRow';
export type {CaseloadEntry} from './helpers/caseloadEntries';
export {useCaseloadEntries} from './hooks/useCaseloadEntries';
export {listClientActivity} from './repository';
export * from './types';
