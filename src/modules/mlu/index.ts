// helpers/countMorphemes is not exported here, which keeps its lexicon out of start-up.
export {MluMenu} from './components/MluMenu';
export {MluProgressPanel} from './components/MluProgressPanel';
export {MluSampleRow} from './components/MluSampleRow';
export {MluSummary} from './components/MluSummary';
export {SaveMluButton} from './components/SaveMluButton';
export {UtteranceEntry} from './components/UtteranceEntry';
export {UtteranceList} from './components/UtteranceList';
export {calculateMlu} from './helpers/calculateMlu';
export {MLU_DRAFT_KIND} from './helpers/mluDraft';
export {useMluSamples} from './hooks/useMluSamples';
export {useUtteranceAnalyzer} from './hooks/useUtteranceAnalyzer';
export {mluSampleTable} from './repository';
export * from './types';
