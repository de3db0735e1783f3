import {useState} from 'react';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';

/** `useAsyncAction` for slow work: the caller renders again when it starts and ends. */
export function useTrackedAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Arguments> & {isPending: boolean} {
  const [isPending, setIsPending] = useState(false);
  const {run} = useAsyncAction((...actionArguments: Arguments) => {
    setIsPending(true);
    return action(...actionArguments).finally(() => setIsPending(false));
  }, failureMessage);
  return {run, isPending};
}
