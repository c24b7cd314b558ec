import type { NetworkMonitor } from '@/services/network/network-monitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
  refreshState: async () => dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline')),
};
