import attempt from 'lodash/attempt';
import pick from 'lodash/pick';
import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createNewerValueNotice, createUnreadableValueNotice } from '@/domain/storage/notices';

import type { StoreContext } from './store-context';

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

export interface PersistenceOptions<State> {
  key: string;
  version: number;
  /** Validates the stored fields. Only the fields that it lists are stored. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
  /** Completes the message "Your … couldn’t be read". */
  label: string;
}

async function loadStoredFields<State>(
  { keyValueStorage }: StoreContext,
  store: StoreApi<State>,
  { key, version, schema }: PersistenceOptions<State>,
): Promise<'loaded' | 'newer' | 'unreadable'> {
  const storedText = await keyValueStorage.getItem(key);
  if (storedText === null) return 'loaded';
  const { data: envelope } = envelopeSchema.safeParse(attempt(JSON.parse, storedText));
  if (envelope && envelope.version > version) return 'newer';

  const { data: fields } = schema.safeParse(envelope?.state);
  if (fields && envelope?.version === version) {
    store.setState(fields as Partial<State>);
    return 'loaded';
  }
  // The next save overwrites `key`, so the unreadable text is kept for recovery.
  await keyValueStorage.setItem(`${key}.unreadable`, storedText);
  await keyValueStorage.removeItem(key);
  return 'unreadable';
}

function saveChangedFields<State>(
  { keyValueStorage, toastStore }: StoreContext,
  store: StoreApi<State>,
  { key, version, schema, label }: PersistenceOptions<State>,
): void {
  const { showError } = toastStore.getState();
  const fieldNames = Object.keys(schema.shape);
  store.subscribe((currentState, previousState) => {
    const state = pick(currentState, fieldNames);
    if (shallow(state, pick(previousState, fieldNames))) return;
    keyValueStorage
      .setItem(key, JSON.stringify({ version, state }))
      .catch((error: unknown) => showError(`Your ${label} couldn’t be saved.`, error));
  });
}

/**
 * Loads the stored fields into `store`, then saves them whenever they change. It never rejects, and
 * never overwrites a value that has a newer version.
 */
export async function persistStore<State>(
  context: StoreContext,
  store: StoreApi<State>,
  options: PersistenceOptions<NoInfer<State>>,
): Promise<StoreApi<State>> {
  const { addNotice } = context.noticeStore.getState();
  const outcome = await loadStoredFields(context, store, options).catch((error: unknown) => {
    context.logger.logError(error);
    return 'unreadable';
  });
  if (outcome === 'unreadable') addNotice(createUnreadableValueNotice(options.label));
  if (outcome === 'newer') addNotice(createNewerValueNotice(options.label));
  else saveChangedFields(context, store, options);
  return store;
}
