import { createEmitter } from '@/services/async/emitter';

export function createFakeNetworkMonitor(isInitiallyOnline = true) {
  const emitter = createEmitter<boolean>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    refreshState: async () => emitter.emit(isOnline),
    setOnline(value: boolean) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}
