import type { NetworkMonitor } from '@/services/network/network-monitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    // navigator.onLine is false on a machine with only loopback, where the emulators are reachable.
    listener(true);
    return () => controller.abort();
  },
  refreshState: async () => dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline')),
};
