import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { LoadingState } from '@/components/primitives/status-views';
import { useRuntime } from '@/services/runtime/runtime-context';

import { InstallFailure, InstallProgress } from './install-screens';
import { prepareCatalog, type SetupProgress } from '../utils/prepare-catalog';

/** Renders `children` once a catalog is open, and reinstalls the bundled one when a read finds damage. */
export function CatalogGate({ children }: Readonly<PropsWithChildren>): ReactNode {
  const runtime = useRuntime();
  const isCatalogOpen = useStore(
    runtime.catalog.store,
    (state) => state.version !== null && !state.isCorrupt,
  );
  const [progress, setProgress] = useState<SetupProgress | null>(null);
  const {
    mutate: prepare,
    status,
    error,
  } = useMutation({
    mutationFn: () => prepareCatalog(runtime, setProgress),
    // Replaces the default toast: InstallFailure shows the error.
    onError: () => setProgress(null),
  });

  useEffect(() => {
    prepare();
    return runtime.catalog.store.subscribe((state, previousState) => {
      if (state.isCorrupt && !previousState.isCorrupt) prepare();
    });
  }, [runtime, prepare]);

  // When a newer bundled catalog fails to install, the installed one stays open and usable.
  if (isCatalogOpen && (status === 'success' || status === 'error')) return children;
  if (error) return <InstallFailure error={error} onRetry={prepare} />;
  return progress ? <InstallProgress progress={progress} /> : <LoadingState />;
}
