import uniqBy from 'lodash/uniqBy';
import * as z from 'zod';

import { cleanText, getIdentityKey } from '@/domain/text/normalize';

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

function isNameTaken(name: string, otherPresets: readonly UserPreset[]): boolean {
  const nameKey = getIdentityKey(name);
  return [...BUILT_IN_PRESETS, ...otherPresets].some(
    (preset) => getIdentityKey(preset.name) === nameKey,
  );
}

/** Returns a message for the user, or null if a preset may have `name` beside `otherPresets`. */
export function getPresetNameError(
  name: string,
  otherPresets: readonly UserPreset[],
): string | null {
  if (isNameTaken(name, otherPresets)) return 'A preset with this name already exists.';
  return presetNameSchema.safeParse(name).error?.issues[0]?.message ?? null;
}

/** Returns `baseName`, shortened and numbered as far as is needed to make it valid. */
export function createUniquePresetName(
  baseName: string,
  otherPresets: readonly UserPreset[],
): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const name = [...baseName].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
    if (!isNameTaken(name, otherPresets)) return name;
  }
}
