import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {selectTimers} from '../slice';
import {updateTimers} from '../thunks';

export function useCountdownSound(): {
  hasSound: boolean;
  setHasSound(hasSound: boolean): void;
} {
  const dispatch = useAppDispatch();
  return {
    hasSound: useAppSelector(state => selectTimers(state).hasSound),
    setHasSound: hasSound => dispatch(updateTimers({hasSound})),
  };
}
