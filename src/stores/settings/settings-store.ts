import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { REPLAY_GAIN_MODES } from '@/domain/playback/replay-gain';
import { MAX_CROSSFADE_SEC } from '@/domain/playback/transition';
import { persistStore } from '@/stores/persist-store';
import type { StoreContext } from '@/stores/store-context';

export const settingsSchema = z.object({
  themePreference: z.enum(['light', 'dark', 'system']),
  gapless: z.boolean(),
  crossfadeSec: z.number().min(0).max(MAX_CROSSFADE_SEC),
  replayGainMode: z.enum(REPLAY_GAIN_MODES),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(context: StoreContext): Promise<SettingsStore> {
  const store = createStore<SettingsState>((set) => ({
    themePreference: 'system',
    gapless: true,
    crossfadeSec: 0,
    replayGainMode: 'off',
    updateSettings: (changes) => set(changes),
  }));
  return persistStore(context, store, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    label: 'settings',
  });
}
