/** Android lists these in the system's notification settings. */
export const notificationChannelStrings = {
  sound: 'Countdown with sound',
  vibration: 'Countdown, vibrate only',
};
