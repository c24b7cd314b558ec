import uniqBy from 'lodash/uniqBy';
import * as z from 'zod';

import { cleanText, getIdentityKey } from '@/domain/text/normalize';
import { createUniqueName } from '@/domain/text/unique-name';

import { eqGainsSchema } from './gains';
import { CUSTOM_PRESET, FREE_PRESETS, PREMIUM_PRESETS } from './presets';

export const MAX_USER_PRESET_COUNT = 100;

const MAX_NAME_LENGTH = 80;
const BUILT_IN_PRESETS = [CUSTOM_PRESET, ...FREE_PRESETS, ...PREMIUM_PRESETS];

const presetNameSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, 'Enter a name.')
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

const userPresetSchema = eqGainsSchema.extend({
  id: z.string().min(1),
  name: presetNameSchema,
  builtIn: z.literal(false),
});

export type UserPreset = z.infer<typeof userPresetSchema>;

function hasUniqueIds(userPresets: UserPreset[]): boolean {
  const presets = [...BUILT_IN_PRESETS, ...userPresets];
  return uniqBy(presets, 'id').length === presets.length;
}

/** Validates the presets that the user has saved or imported, wherever they are read from. */
export const userPresetsSchema = z
  .array(userPresetSchema)
  .max(MAX_USER_PRESET_COUNT)
  .refine(hasUniqueIds, 'Each preset id must be unique');

function getNameKeys(userPresets: readonly UserPreset[]): Set<string> {
  return new Set([...BUILT_IN_PRESETS, ...userPresets].map(({ name }) => getIdentityKey(name)));
}

/** Returns a message for the user, or null if a preset may have `name` beside `otherPresets`. */
export function getPresetNameError(
  name: string,
  otherPresets: readonly UserPreset[],
): string | null {
  const isNameTaken = getNameKeys(otherPresets).has(getIdentityKey(name));
  if (isNameTaken) return 'A preset with this name already exists.';
  return presetNameSchema.safeParse(name).error?.issues[0]?.message ?? null;
}

/** Returns `baseName`, shortened and numbered as far as is needed to make it valid. */
export function createUniquePresetName(
  baseName: string,
  otherPresets: readonly UserPreset[],
): string {
  return createUniqueName(baseName, MAX_NAME_LENGTH, getNameKeys(otherPresets));
}
