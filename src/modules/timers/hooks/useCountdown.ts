import type {IconName} from '@components/Icon';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {countdownStrings} from '@locales/timers';
import {
  extendCountdown,
  pauseCountdown,
  restartCountdown,
  setCountdownDuration,
  startCountdown,
  stopCountdown,
  type CountdownTransition,
} from '../helpers/countdown';
import {selectCountdown} from '../slice';
import {changeCountdown} from '../thunks';
import type {Countdown} from '../types';

const MAIN_ACTIONS = {
  idle: {icon: 'play', transition: startCountdown},
  running: {icon: 'pause', transition: pauseCountdown},
  paused: {icon: 'play', transition: startCountdown},
  finished: {icon: 'check', transition: stopCountdown},
} as const;

interface CountdownControls {
  countdown: Countdown;
  /** Start, Pause, Resume or Done, as props of a `Button`. */
  mainAction: {
    icon: IconName;
    label: string;
    accessibilityLabel: string;
    onPress(): void;
  };
  extend(): void;
  restart(): void;
  stop(): void;
  setDuration(durationMs: number): void;
}

export function useCountdown(): CountdownControls {
  const dispatch = useAppDispatch();
  const countdown = useAppSelector(selectCountdown);
  const {icon, transition: mainTransition} = MAIN_ACTIONS[countdown.status];

  function applyTransition(transition: CountdownTransition): void {
    dispatch(changeCountdown(transition));
  }

  return {
    countdown,
    mainAction: {
      ...countdownStrings.actions[countdown.status],
      icon,
      onPress: () => applyTransition(mainTransition),
    },
    extend: () => applyTransition(extendCountdown),
    restart: () => applyTransition(restartCountdown),
    stop: () => applyTransition(stopCountdown),
    setDuration: durationMs =>
      applyTransition((current, now) =>
        setCountdownDuration(current, durationMs, now),
      ),
  };
}
