import { createEmitter } from '@/services/async/emitter';
import type { SystemPlayerStatus } from '@modules/device-audio/system-player';

/** Records the commands that the native player receives. A test sends each status itself. */
export function createFakeSystemPlayerModule(missingUris: string[]) {
  const emitter = createEmitter<SystemPlayerStatus>();
  const nativeModule = {
    sourceId: 0,
    uri: null as string | null,
    isPlaying: false,
    positionSec: 0,
    async open(sourceId: number, uri: string) {
      if (missingUris.includes(uri)) throw new Error(`No item at uri "${uri}"`);
      Object.assign(nativeModule, { sourceId, uri, isPlaying: false, positionSec: 0 });
    },
    async play() {
      nativeModule.isPlaying = true;
    },
    async pause() {
      nativeModule.isPlaying = false;
    },
    async seek(positionSec: number) {
      nativeModule.positionSec = positionSec;
    },
    async close() {
      Object.assign(nativeModule, { uri: null, isPlaying: false });
    },
    addListener: (_name: string, listener: (status: SystemPlayerStatus) => void) => ({
      remove: emitter.subscribe(listener),
    }),
    emitStatus: emitter.emit,
  };
  return nativeModule;
}
