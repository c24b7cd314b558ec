import { createEmitter } from '@/services/async/emitter';

export function createFakeAppLifecycle() {
  const emitter = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribeToForeground: emitter.subscribe,
    enterBackground() {
      isForeground = false;
    },
    enterForeground() {
      isForeground = true;
      emitter.emit();
    },
  };
}
