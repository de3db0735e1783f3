export {CaseloadRow} from './components/CaseloadRow';
export {GoalOverview} from './components/GoalOverview';
export type {CaseloadEntry} from './helpers/caseloadEntries';
export {describeGoalProgress} from './helpers/describeGoalProgress';
export {useCaseloadEntries} from './hooks/useCaseloadEntries';
export {listClientActivity} from './repository';
export * from './types';
