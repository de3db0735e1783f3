import {useEffect} from 'react';
import {useServices} from '@services/ServicesContext';
import type {KeepAwake} from '@services/types';

const holderCounts = new WeakMap<KeepAwake, number>();

function changeHolderCount(keepAwake: KeepAwake, difference: 1 | -1): void {
  const previousCount = holderCounts.get(keepAwake) ?? 0;
  holderCounts.set(keepAwake, previousCount + difference);
  if (previousCount === 0) {
    keepAwake.activate();
  } else if (previousCount + difference === 0) {
    keepAwake.deactivate();
  }
}

/** Keeps the screen on while any mounted caller passes `isHeld`. */
export function useScreenAwake(isHeld: boolean): void {
  const {keepAwake} = useServices();
  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    changeHolderCount(keepAwake, 1);
    return () => changeHolderCount(keepAwake, -1);
  }, [isHeld, keepAwake]);
}
