import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {selectTimerFlags, timerFlagsChanged} from '@modules/timers';
import type {RootStackRoutes} from './types';

/** Opens the countdown after a press on its notification, which can precede the navigator's mount. */
export function useCountdownOpenRequest(
  navigation: NavigationContainerRef<RootStackRoutes>,
  isNavigationReady: boolean,
): void {
  const dispatch = useAppDispatch();
  const isOpenRequested = useAppSelector(
    state => selectTimerFlags(state).isOpenRequested,
  );
  useEffect(() => {
    if (isOpenRequested && isNavigationReady) {
      dispatch(timerFlagsChanged({isOpenRequested: false}));
      navigation.navigate('CountdownFullScreen', undefined, {pop: true});
    }
  }, [dispatch, isNavigationReady, isOpenRequested, navigation]);
}
