import { use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import { AppContext } from '@/providers/app-provider';
import type { App, AppStores } from '@/stores/app-stores';
import type { StoreContext } from '@/stores/store-context';

type StoreName = Extract<keyof AppStores, `${string}Store`>;
type StoreState<Name extends StoreName> = ExtractState<AppStores[Name]>;

function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp was called outside AppProvider');
  return app;
}

export function useServices(): StoreContext {
  return useApp().context;
}

export function useStores(): AppStores {
  return useApp().stores;
}

/** Renders again when the result of `selector` changes. The result must be a stable reference. */
export function useStoreState<Name extends StoreName, Selection>(
  name: Name,
  selector: (state: StoreState<Name>) => Selection,
): Selection {
  return useStore(useStores()[name], selector);
}
