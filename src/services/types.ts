import type {ComponentType} from 'react';

export type SqlValue = null | string | number | Uint8Array;
export type SqlRow = Record<string, SqlValue>;
export type Unsubscribe = () => void;

export interface SqliteConnection {
  /** Runs exactly one statement. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** Creates the file when it is missing. */
  open(): Promise<SqliteConnection>;
  /** Deletes the file and its journal. The connection must be closed. */
  remove(): Promise<void>;
}

export interface KeyStore {
  /** Resolves null when no key is stored; rejects when the keystore fails. */
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
}

/** Paths are absolute and have no `file://` scheme. */
export interface FileSystem {
  /** Private, persistent and excluded from operating-system backups. */
  readonly audioDirectory: string;
  /** Private and readable by the share sheet. Emptied at every launch. */
  readonly temporaryDirectory: string;
  exists(path: string): Promise<boolean>;
  /** Creates missing parents; succeeds when the directory exists. */
  makeDirectory(path: string): Promise<void>;
  /** Names of the direct children. Rejects when the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Rejects when `targetPath` exists. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Rejects when `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Recursive; succeeds when the path is missing. */
  remove(path: string): Promise<void>;
  getByteCount(path: string): Promise<number>;
  /** Lower-case hexadecimal digest. */
  getSha256(path: string): Promise<string>;
}

export interface RecordingProgress {
  positionMs: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
}

export interface AudioRecorder {
  /** Records AAC to an `.m4a` path. `onProgress` stops during an interruption. */
  start(
    path: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  /** Finalises the file. Does nothing when no recording is running. */
  stop(): Promise<void>;
  isRecording(): boolean;
}

export interface PlaybackListeners {
  onProgress(progress: {positionMs: number; durationMs: number}): void;
  onEnd(): void;
}

export interface AudioPlayer {
  start(path: string, listeners: PlaybackListeners): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
}

export interface Transcription {
  transcript: string;
  wordCount: number;
}

/** Strictly on-device recognition of a finished recording. */
export interface Transcriber {
  /** Rejects when recognition is unavailable, fails or is stopped. */
  start(
    audioFileName: string,
    onProgress?: (completedFraction: number) => void,
  ): Promise<Transcription>;
  stop(): void;
}

/** The end-of-countdown signal while the app is in the foreground. */
export interface Alarm {
  playSound(): Promise<void>;
  vibrate(): void;
}

export interface NotificationAccess {
  permission: 'granted' | 'denied' | 'undetermined';
  /** Always true on iOS. */
  isExactAlarmAllowed: boolean;
}

export interface CountdownNotification {
  /** Epoch milliseconds; must be in the future. */
  fireAt: number;
  title: string;
  body: string;
  hasSound: boolean;
}

/** Holds at most one countdown notification. It carries no client data. */
export interface Notifications {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<NotificationAccess>;
  /** Replaces the scheduled notification. */
  schedule(notification: CountdownNotification): Promise<void>;
  /** True from `schedule` until the notification is presented or `cancel` is called. */
  isPending(): Promise<boolean>;
  /** Removes the scheduled and the displayed notification. */
  cancel(): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

/** Has no reference count; components use `useScreenAwake`. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string, title: string): Promise<void>;
  /** `path` must be inside `FileSystem.temporaryDirectory`. */
  shareFile(path: string, mimeType: string): Promise<{isDismissed: boolean}>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  /** A private copy, which the caller deletes with `dispose`. */
  path: string;
  byteCount: number;
  dispose(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. */
  pick(kind: 'spreadsheet' | 'archive'): Promise<PickedDocument | null>;
}

export interface ArchiveEntry {
  path: string;
  uncompressedByteCount: number;
  isDirectory: boolean;
}

export interface Archiver {
  /** Writes an AES-256 zip file with the directory's contents at its root. */
  create(
    sourceDirectory: string,
    archivePath: string,
    password: string,
  ): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** May resolve with damaged content, and may leave partial files on failure. */
  extract(
    archivePath: string,
    outputDirectory: string,
    password: string,
  ): Promise<void>;
}

export interface Authenticator {
  /** False when the device has neither a passcode nor biometrics. */
  isAvailable(): Promise<boolean>;
  /** Resolves false when the user cancels. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export interface PrivacyScreen {
  /** Android 12 and older hide the recents snapshot only while this is true. */
  setAppLockEnabled(isEnabled: boolean): void;
}

export interface Permissions {
  /** Resolves true when the microphone may be used. */
  requestMicrophone(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

/** Every device capability. The entry point decides the implementations. */
export interface Services {
  databaseFile: DatabaseFile;
  keyStore: KeyStore;
  getRandomBytes(byteCount: number): Uint8Array;
  files: FileSystem;
  recorder: AudioRecorder;
  player: AudioPlayer;
  transcriber: Transcriber;
  alarm: Alarm;
  notifications: Notifications;
  keepAwake: KeepAwake;
  share: ShareSheet;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  archiver: Archiver;
  authenticator: Authenticator;
  privacyScreen: PrivacyScreen;
  permissions: Permissions;
  /** The system picker. It is open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
