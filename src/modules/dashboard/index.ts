export {InsightPanels} from './components/InsightPanels';
export {TotalsGrid} from './components/TotalsGrid';
export {UnassignedSessionsPanel} from './components/UnassignedSessionsPanel';
export {WelcomePanel} from './components/WelcomePanel';
export {selectCaseloadTotals} from './selectors';
