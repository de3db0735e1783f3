export {GoalProgressList} from './components/GoalProgressList';
export {RangeChips} from './components/RangeChips';
export {ReportPeriodFields} from './components/ReportPeriodFields';
export {formatProgressReport} from './helpers/formatProgressReport';
export {getDefaultRange, getRangeStart} from './helpers/ranges';
export {useClientHistory} from './hooks/useClientHistory';
export {useReportPeriod} from './hooks/useReportPeriod';
export type {ClientHistory} from './types';
