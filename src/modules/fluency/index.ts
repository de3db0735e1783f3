export {BreakdownPanel} from './components/BreakdownPanel';
export {CounterFooter} from './components/CounterFooter';
export {DisfluencyGrid} from './components/DisfluencyGrid';
export {DraftBreakdown} from './components/DraftBreakdown';
export {DraftDetailsPanel} from './components/DraftDetailsPanel';
export {DraftFiguresPanel} from './components/DraftFiguresPanel';
export {FluencyProgressPanel} from './components/FluencyProgressPanel';
export {FluencySampleRow} from './components/FluencySampleRow';
export {PlayerBar} from './components/PlayerBar';
export {RecorderBar} from './components/RecorderBar';
export {SeverityBadge} from './components/SeverityBadge';
export {SeverityGuide} from './components/SeverityGuide';
export {UndoTapButton} from './components/UndoTapButton';
export {DISFLUENCY_GROUPS} from './helpers/disfluencyGroups';
export {FLUENCY_DRAFT_KIND} from './helpers/fluencyDraft';
export {formatFluencySummary} from './helpers/formatFluencySummary';
export {
  calculateFluencyMetrics,
  calculateRate,
  formatRate,
} from './helpers/metrics';
export * from './helpers/sampleComparison';
export * from './helpers/sampleForm';
export {useFluencyCounter} from './hooks/useFluencyCounter';
export * from './hooks/useFluencySamples';
export {fluencySampleTable} from './repository';
export * from './thunks';
export * from './types';
