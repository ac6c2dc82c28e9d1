import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

const modulesByLoader = new Map();

async function loadModule(load) {
  if (!modulesByLoader.has(load)) modulesByLoader.set(load, await load());
  return modulesByLoader.get(load);
}

/** Fetches the remaining screens one by one after the first has painted, so that they open at once, offline too. */
export async function preloadScreens(routes) {
  for (const route of routes) await loadModule(route.load).catch(() => {});
}

/**
 * Returns the module that `load` imports, or undefined while it loads. Unlike React.lazy, it renders a preloaded
 * module without suspending, and loads again after a failure.
 */
export function useLazyModule(load) {
  const { showBoundary } = useErrorBoundary();
  const [loadedModule, setLoadedModule] = useState(() => modulesByLoader.get(load));
  useEffect(() => {
    loadModule(load).then(setLoadedModule, showBoundary);
  }, [load, showBoundary]);
  return loadedModule;
}
