import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

const modulesByImporter = new Map();

export async function loadModule(importModule) {
  if (!modulesByImporter.has(importModule)) modulesByImporter.set(importModule, await importModule());
  return modulesByImporter.get(importModule);
}

/**
 * Returns the module that `importModule` imports, or undefined while it loads. Unlike React.lazy, it renders a
 * loaded module without suspending, and loads again after a failure.
 */
export default function useLazyModule(importModule) {
  const { showBoundary } = useErrorBoundary();
  const [loadedModule, setLoadedModule] = useState(() => modulesByImporter.get(importModule));
  useEffect(() => {
    loadModule(importModule).then(setLoadedModule, showBoundary);
  }, [importModule, showBoundary]);
  return loadedModule;
}
