import { readFileSync } from 'node:fs';

import range from 'lodash/range';

import { userPresetsSchema } from '@/domain/equalizer/user-presets';
import { getActivePresetName, listOwnPresets } from '@/stores/equalizer/equalizer-state';
import { createGains, setGains } from '@test/support/equalizer';
import { createExternalFile } from '@test/support/external-file';
import { FIXED_BAND_PROFILE_PATH, PROFILE_BANDS } from '@test/support/headphone-profiles';
import { launchTestApp, relaunchTestApp, takeLoggedErrors } from '@test/support/test-app';

const GAINS = createGains({ bands: [2, 3], bass: 4 });
const PROFILE = readFileSync(FIXED_BAND_PROFILE_PATH, 'utf8');
const LIMIT_MESSAGE = 'You can keep 100 presets. Delete one to add another.';

/** The last preset is the active one. */
async function launchWithPresets(names = ['Warm Night']) {
  const app = await launchTestApp();
  setGains(app, GAINS);
  names.forEach((name) => app.equalizerStore.getState().savePreset(name));
  return app;
}

function getOwnPresetNames({ equalizerStore }) {
  return listOwnPresets(equalizerStore.getState()).map(({ name }) => name);
}

function importProfile(app, { fileName = 'Acme HP 1 FixedBandEQ.txt', content = PROFILE } = {}) {
  app.services.singleFilePicker.file = createExternalFile(fileName, content);
  return app.equalizerStore.getState().importHeadphoneProfile();
}

describe('saving', () => {
  test('replaces Custom with the new preset', async () => {
    expect(getOwnPresetNames(await launchWithPresets(['  Warm   Night ']))).toEqual(['Warm Night']);
  });

  test('makes the new preset active', async () => {
    const { equalizerStore } = await launchWithPresets();

    expect(getActivePresetName(equalizerStore.getState())).toBe('Warm Night');
  });

  test('keeps the preset across a restart', async () => {
    const { equalizerStore } = await relaunchTestApp(await launchWithPresets());

    expect(equalizerStore.getState().userPresets).toMatchObject([{ name: 'Warm Night', ...GAINS }]);
  });

  test.each([
    ['a blank name', '  ', 'Enter a name.'],
    ['81 characters', 'x'.repeat(81), 'Use 80 characters or fewer.'],
    ['a saved name in another case', 'WARM night', 'A preset with this name already exists.'],
    ['a built-in name', 'Rock', 'A preset with this name already exists.'],
  ])('refuses %s', async (_description, name, expectedMessage) => {
    const { equalizerStore } = await launchWithPresets();

    expect(equalizerStore.getState().savePreset(name)).toBe(expectedMessage);
  });

  test('refuses a preset beyond the 100th', async () => {
    const { equalizerStore } = await launchWithPresets(range(100).map(String));

    expect(equalizerStore.getState().savePreset('One more')).toBe(LIMIT_MESSAGE);
  });
});

describe('renaming', () => {
  test('may change only the case of a name', async () => {
    const app = await launchWithPresets(['Car', 'warm night']);
    const { activePresetId, renamePreset } = app.equalizerStore.getState();

    renamePreset(activePresetId, 'Warm Night');

    expect(getOwnPresetNames(app)).toEqual(['Car', 'Warm Night']);
  });

  test('refuses the name of another preset', async () => {
    const { equalizerStore } = await launchWithPresets(['Car', 'Warm Night']);
    const { activePresetId, renamePreset } = equalizerStore.getState();

    expect(renamePreset(activePresetId, 'Car')).toBe('A preset with this name already exists.');
  });
});

describe('deleting', () => {
  test('removes only that preset', async () => {
    const app = await launchWithPresets(['Car', 'Warm Night']);
    const { userPresets, deletePreset } = app.equalizerStore.getState();

    deletePreset(userPresets[0].id);

    expect(getOwnPresetNames(app)).toEqual(['Warm Night']);
  });

  test('the active preset keeps its gains as Custom', async () => {
    const { equalizerStore } = await launchWithPresets();
    const { activePresetId, deletePreset } = equalizerStore.getState();

    deletePreset(activePresetId);

    expect(equalizerStore.getState()).toMatchObject({ activePresetId: 'custom', ...GAINS });
  });
});

describe('importing a headphone profile', () => {
  test('applies its gains', async () => {
    const app = await launchWithPresets();

    await importProfile(app);

    expect(app.equalizerStore.getState()).toMatchObject(createGains({ bands: PROFILE_BANDS }));
  });

  test('accepts a byte order mark before the first filter', async () => {
    const content = `\ufeff${PROFILE.replace(/^Preamp.*\n/, '')}`;

    expect(await importProfile(await launchTestApp(), { content })).toEqual({
      outcome: 'imported',
    });
  });

  test('numbers a name that is taken', async () => {
    const app = await launchWithPresets(['Acme HP 1']);

    await importProfile(app);

    expect(getOwnPresetNames(app)).toEqual(['Acme HP 1', 'Acme HP 1 (2)']);
  });

  test('shortens a long file name to one that can be stored', async () => {
    const app = await launchTestApp();

    await importProfile(app, { fileName: `${'x'.repeat(120)}.txt` });

    expect(getOwnPresetNames(await relaunchTestApp(app))).toEqual(['x'.repeat(80)]);
  });

  test('changes nothing if the file is refused', async () => {
    const app = await launchWithPresets();
    const initialState = app.equalizerStore.getState();

    await importProfile(app, { content: PROFILE.replace('-10.6', '-15') });

    expect(app.equalizerStore.getState()).toBe(initialState);
  });

  test('reports a cancelled pick', async () => {
    const { equalizerStore } = await launchTestApp();

    expect(await equalizerStore.getState().importHeadphoneProfile()).toEqual({
      outcome: 'cancelled',
    });
  });

  test('reports a file that cannot be read', async () => {
    const app = await launchTestApp();
    app.services.singleFilePicker.file = {
      uri: 'file:///missing.txt',
      name: 'missing.txt',
      byteCount: 9,
    };

    const result = await app.equalizerStore.getState().importHeadphoneProfile();

    expect(result.message).toBe('That file couldn’t be opened. Try again.');
    expect(takeLoggedErrors(app)).toHaveLength(1);
  });

  test('refuses a preset beyond the 100th', async () => {
    const app = await launchWithPresets(range(100).map(String));

    expect(await importProfile(app)).toEqual({ outcome: 'failed', message: LIMIT_MESSAGE });
  });
});

describe('userPresetsSchema', () => {
  const preset = { id: 'a', name: 'Car', builtIn: false, ...GAINS };

  test('accepts a valid preset', () => {
    expect(userPresetsSchema.parse([preset])).toEqual([preset]);
  });

  test.each([
    ['a gain out of range', [{ ...preset, bass: 13 }]],
    ['nine bands', [{ ...preset, bands: Array(9).fill(0) }]],
    ['a repeated id', [preset, { ...preset, name: 'Train' }]],
    ['the id of a built-in preset', [{ ...preset, id: 'vinyl' }]],
  ])('rejects %s', (_description, presets) => {
    expect(userPresetsSchema.safeParse(presets).success).toBe(false);
  });
});
