/** Device states that the stand-ins can simulate, with their switch labels. */
export const PREVIEW_CONDITIONS = {
  microphoneDenied: 'Microphone denied',
  recordingInterrupted: 'Recording interrupted',
  transcriptionFails: 'Speech recognition fails',
  notificationsDenied: 'Notifications denied',
  exactAlarmsDenied: 'Exact alarms denied',
  noPasscode: 'No device passcode',
  writesFail: 'Storage is full',
  readsFail: 'Database reads fail',
  keyStoreFails: 'Keystore fails',
  keyLost: 'Database key is missing',
};

export type PreviewCondition = keyof typeof PREVIEW_CONDITIONS;
export type Conditions = Set<PreviewCondition>;

export interface ConditionChange {
  condition: PreviewCondition;
  isActive: boolean;
}
