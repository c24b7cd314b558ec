import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStoreState } from '@/hooks/use-app';

const SHORT_DISPLAY_MS = 3000;
const LONG_DISPLAY_MS = 6000;

/** Announces and dismisses each toast once, however many screens show it meanwhile. */
export function ToastTimer(): null {
  const { toast, dismissToast } = useStoreState('toastStore', (state) => state);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const displayMs = toast.tone === 'error' || toast.action ? LONG_DISPLAY_MS : SHORT_DISPLAY_MS;
    const timer = setTimeout(dismissToast, displayMs);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return null;
}
