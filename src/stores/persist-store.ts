import pick from 'lodash/pick';
import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { StoreContext } from './store-context';

export interface PersistenceOptions<State> {
  key: string;
  version: number;
  /** Validates the stored fields. Only the fields that it lists are stored. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
  /** Completes the message "Your … couldn’t be read". */
  label: string;
}

/** Loads the stored fields into `store`, then saves them whenever they change. */
export async function persistStore<State>(
  { keyValueStorage, toastStore }: StoreContext,
  store: StoreApi<State>,
  { key, version, schema, label }: PersistenceOptions<NoInfer<State>>,
): Promise<StoreApi<State>> {
  const { showError } = toastStore.getState();
  const storedText = await keyValueStorage.getItem(key);
  if (storedText !== null) {
    try {
      const envelopeSchema = z.object({ version: z.literal(version), state: z.unknown() });
      store.setState(
        schema.parse(envelopeSchema.parse(JSON.parse(storedText)).state) as Partial<State>,
      );
    } catch {
      // The next save overwrites `key`, so the unreadable text is kept for recovery.
      await keyValueStorage.setItem(`${key}.unreadable`, storedText);
      await keyValueStorage.removeItem(key);
      showError(`Your ${label} couldn’t be read, so the defaults are back.`);
    }
  }

  const fieldNames = Object.keys(schema.shape);
  store.subscribe((currentState, previousState) => {
    const state = pick(currentState, fieldNames);
    if (shallow(state, pick(previousState, fieldNames))) return;
    keyValueStorage
      .setItem(key, JSON.stringify({ version, state }))
      .catch((error: unknown) => showError(`Your ${label} couldn’t be saved.`, error));
  });
  return store;
}
