import {useEffect, useState} from 'react';
import type {Query} from '@hooks/useDatabaseQuery';

/**
 * Returns a hook that calls `load` when it is first enabled. Every caller shares
 * the result, and later mounts have it on their first render.
 */
export function createLazyHook<Data>(
  load: () => Promise<Data>,
): (isEnabled?: boolean) => Query<Data> {
  let pendingLoad: Promise<Data> | undefined;
  let readyQuery: Query<Data> | undefined;

  return function useLazyValue(isEnabled = true) {
    const [query, setQuery] = useState<Query<Data>>(
      readyQuery ?? {status: 'loading'},
    );
    const shouldLoad = isEnabled && query.status === 'loading';

    useEffect(() => {
      if (!shouldLoad) {
        return;
      }
      pendingLoad ??= load();
      pendingLoad.then(
        data => {
          readyQuery = {status: 'ready', data};
          setQuery(readyQuery);
        },
        () => {
          pendingLoad = undefined;
          setQuery({
            status: 'error',
            retry: () => setQuery({status: 'loading'}),
          });
        },
      );
    }, [shouldLoad]);

    return query;
  };
}
