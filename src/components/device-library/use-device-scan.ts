import { useIsFocused } from 'expo-router';
import { useEffect, useReducer } from 'react';

import { useServices, useStores } from '@/hooks/use-app';

/**
 * Checks the permission and scans the device whenever the screen comes into view, also on a return
 * from the system settings. Returns a function that scans again.
 */
export function useDeviceScan(): () => void {
  const { appLifecycle } = useServices();
  const { scanLibrary } = useStores().deviceLibraryStore.getState();
  const isFocused = useIsFocused();
  const [requestCount, requestScan] = useReducer((count: number) => count + 1, 0);

  useEffect(() => appLifecycle.subscribeToForeground(requestScan), [appLifecycle]);
  useEffect(() => {
    if (!isFocused) return;
    const abortController = new AbortController();
    void scanLibrary(abortController.signal);
    return () => abortController.abort();
  }, [isFocused, requestCount, scanLibrary]);

  return requestScan;
}
