import type {TextStyle} from 'react-native';
import {formatClock} from '@helpers/dateFormats';
import {countdownStrings} from '@locales/timers';
import type {Countdown} from '@modules/timers';
import {spacing} from '@styles/tokens';

/** The toolbar and the end time. */
const FIXED_CONTENT_HEIGHT = 96;
/** An upper bound for the mean advance of a character in Inter Bold, in em. */
const CHARACTER_WIDTH_EM = 0.62;
const LINE_HEIGHT_EM = 1.2;

interface FullScreenLayout {
  isLandscape: boolean;
  diskDiameter: number;
  digitsStyle: TextStyle;
}

/** The largest disk and digits that fit `width` by `height`. */
export function calculateLayout(
  width: number,
  height: number,
  buttonsHeight: number,
  {status, totalMs}: Countdown,
): FullScreenLayout {
  const isLandscape = width > height;
  const displayHeight = height - FIXED_CONTENT_HEIGHT - buttonsHeight;
  const diskDiameter = isLandscape
    ? Math.min(height, width * 0.45)
    : Math.min(width, displayHeight * 0.68);
  const textWidth = isLandscape ? width - diskDiameter - spacing.xl : width;
  const textHeight = isLandscape ? displayHeight : displayHeight - diskDiameter;
  const fitFontSize = (text: string): number =>
    Math.floor(
      Math.min(
        textWidth / (text.length * CHARACTER_WIDTH_EM),
        textHeight / LINE_HEIGHT_EM,
      ),
    );
  const clockFontSize = fitFontSize(formatClock(totalMs));
  return {
    isLandscape,
    diskDiameter,
    digitsStyle: {
      fontSize:
        status === 'finished'
          ? fitFontSize(countdownStrings.finished)
          : clockFontSize,
      // The same in every status, so that the disk does not move at expiry.
      lineHeight: clockFontSize * LINE_HEIGHT_EM,
    },
  };
}
