export {ResumeSessionPanel} from './components/ResumeSessionPanel';
export {AddButton} from './components/AddButton';
export {NotesButton} from './components/NotesButton';
export {SaveFailureBanner} from './components/SaveFailureBanner';
export {SheetBody} from './components/SheetBody';
export {formatSheetStart} from './helpers/formatSheetStart';
export {useSheetClosing} from './hooks/useSheetClosing';
export {useStartSession} from './hooks/useStartSession';
export {
  draftMemberTable,
  draftResponseTable,
  draftSheetTable,
  draftTargetTable,
} from './repository';
export * from './selectors';
export {dataSheetSlice} from './slice';
export * from './thunks/members';
export * from './thunks/persistence';
export * from './thunks/tallies';
export type {StartRequest} from './types';
