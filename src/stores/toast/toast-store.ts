import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Logger } from '@/services/logging/logger';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  id: number;
  tone: 'success' | 'error';
  message: string;
  action?: ToastAction;
}

export interface ToastState {
  toast: Toast | null;
  showToast(message: string, action?: ToastAction): void;
  /** `cause` is logged. Omit it for a failure that the app expects. */
  showError(message: string, cause?: unknown): void;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(logger: Logger): ToastStore {
  let nextToastId = 1;
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast(message, action) {
      set({ toast: { id: nextToastId++, tone: 'success', message, action } });
    },
    showError(message, cause) {
      if (cause !== undefined) logger.logError(cause);
      set({ toast: { id: nextToastId++, tone: 'error', message } });
    },
    dismissToast: () => set({ toast: null }),
  }));
}
