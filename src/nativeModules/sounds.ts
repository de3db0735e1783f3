// The native builds bundle these files from src/assets/sounds.

/** Android names a raw resource without its extension. */
export const CHIME_RESOURCE_NAME = 'countdown_chime';
export const CHIME_FILE_NAME = `${CHIME_RESOURCE_NAME}.wav`;
/** iOS vibrates only for a notification that has a sound. */
export const SILENCE_FILE_NAME = 'countdown_silence.wav';
