import {useEffect, useState} from 'react';

const loadedModules = new WeakMap<() => Promise<object>, object>();

/**
 * Returns undefined until `loadModule`, a module-level `() => import(…)`, has
 * resolved. A rejection reaches the error boundary.
 */
export function useLazyModule<Module extends object>(
  loadModule: () => Promise<Module>,
): Module | undefined {
  const [lazyModule, setLazyModule] = useState(
    loadedModules.get(loadModule) as Module | undefined,
  );
  useEffect(() => {
    loadModule().then(
      loadedModule => {
        loadedModules.set(loadModule, loadedModule);
        setLazyModule(loadedModule);
      },
      error =>
        setLazyModule(() => {
          throw error;
        }),
    );
  }, [loadModule]);
  return lazyModule;
}
