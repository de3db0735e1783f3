export {DocumentEditor} from './editor/DocumentEditor';
export {GenerateButtons} from './editor/GenerateButtons';
export {
  useGeneratedDocument,
  type GeneratedDocument,
} from './editor/useGeneratedDocument';
export {useHomeProgramDocument} from './homeProgram/useHomeProgramDocument';
export {HomeProgramFields} from './homeProgram/HomeProgramFields';
export {useHomeProgramForm} from './homeProgram/useHomeProgramForm';
export {useHomeProgram, useHomePrograms} from './homeProgram/useHomePrograms';
export * from './repository';
export {formatSoapNote} from './soap/formatSoapNote';
export {SessionField} from './soap/SessionField';
export {SoapSections} from './soap/SoapSections';
export {TreatmentTimeBanner} from './soap/TreatmentTimeBanner';
export {useSoapForm} from './soap/useSoapForm';
export {useSoapSource, type SoapSource} from './soap/useSoapSource';
export * from './thunks';
export * from './types';
