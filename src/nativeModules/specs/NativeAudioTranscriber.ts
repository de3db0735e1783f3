import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the transcript. Cancels a running transcription first. */
  transcribeFile(path: string, languageTag: string): Promise<string>;
  /** Rejects the running `transcribeFile` call, if there is one. */
  cancelTranscription(): void;
  /** The fraction of the file that the recogniser has received, from 0 to 1. */
  readonly onProgress: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.get<Spec>('AudioTranscriber');
