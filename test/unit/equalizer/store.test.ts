import range from 'lodash/range';

import { getActivePresetName } from '@/stores/equalizer/equalizer-state';
import {
  launchWithAccount,
  PREMIUM_USER,
  relaunchWithAccount,
  signOut,
} from '@test/support/account';
import { createGains, setGains } from '@test/support/equalizer';
import { launchTestApp, relaunchTestApp } from '@test/support/test-app';

async function launchWithPremiumPreset() {
  const app = await launchWithAccount(PREMIUM_USER);
  app.equalizerStore.getState().selectPreset('vinyl');
  return app;
}

test('a fresh install is on and flat', async () => {
  const { equalizerStore } = await launchTestApp();

  expect(equalizerStore.getState()).toMatchObject({
    ...createGains(),
    enabled: true,
    activePresetId: 'flat',
  });
});

test('the settings survive a restart', async () => {
  const app = await launchTestApp();
  const gains = createGains({ bands: [1.5, -2], bass: 4, treble: -3 });
  setGains(app, gains);
  app.equalizerStore.getState().setEnabled(false);

  const { equalizerStore } = await relaunchTestApp(app);

  expect(equalizerStore.getState()).toMatchObject({
    ...gains,
    enabled: false,
    activePresetId: 'custom',
  });
});

describe('a drag', () => {
  test('shows Custom from its first step', async () => {
    const { equalizerStore } = await launchTestApp();

    equalizerStore.getState().previewGain('bass', 0.5);

    expect(getActivePresetName(equalizerStore.getState())).toBe('Custom');
  });

  test('that changes no gain keeps the preset', async () => {
    const { equalizerStore } = await launchTestApp();

    equalizerStore.getState().previewGain('bass', 0);
    equalizerStore.getState().commitGains();

    expect(getActivePresetName(equalizerStore.getState())).toBe('Flat');
  });

  test('writes storage once', async () => {
    const { equalizerStore, services } = await launchTestApp();
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

    range(0.5, 12, 0.5).forEach((gainDb) => equalizerStore.getState().previewGain(3, gainDb));
    equalizerStore.getState().commitGains();

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('switches the equalizer on', async () => {
    const { equalizerStore } = await launchTestApp();
    equalizerStore.getState().setEnabled(false);

    equalizerStore.getState().previewGain(3, 2);

    expect(equalizerStore.getState().enabled).toBe(true);
  });
});

describe('selecting a preset', () => {
  test('replaces every gain', async () => {
    const app = await launchTestApp();
    setGains(app, createGains({ bands: { 9: 7 }, treble: 7 }));

    app.equalizerStore.getState().selectPreset('bass-boost');

    expect(app.equalizerStore.getState()).toMatchObject(createGains({ bands: [0, 1, 2], bass: 5 }));
  });

  test('switches the equalizer on', async () => {
    const { equalizerStore } = await launchTestApp();
    equalizerStore.getState().setEnabled(false);

    equalizerStore.getState().selectPreset('rock');

    expect(equalizerStore.getState().enabled).toBe(true);
  });

  test('leaves the unsaved gains available as Custom', async () => {
    const app = await launchTestApp();
    setGains(app, createGains({ treble: 7 }));

    app.equalizerStore.getState().selectPreset('rock');
    app.equalizerStore.getState().selectPreset('custom');

    expect(app.equalizerStore.getState()).toMatchObject(createGains({ treble: 7 }));
  });
});

describe('a premium preset', () => {
  test('cannot be selected on the free plan', async () => {
    const { equalizerStore } = await launchTestApp();

    equalizerStore.getState().selectPreset('vinyl');

    expect(getActivePresetName(equalizerStore.getState())).toBe('Flat');
  });

  test('can be selected with premium', async () => {
    const { equalizerStore } = await launchWithPremiumPreset();

    expect(getActivePresetName(equalizerStore.getState())).toBe('Vinyl');
  });

  test('stays selected across a restart', async () => {
    const { equalizerStore } = await relaunchWithAccount(await launchWithPremiumPreset());

    expect(getActivePresetName(equalizerStore.getState())).toBe('Vinyl');
  });

  test('becomes Custom with the same gains at sign-out', async () => {
    const app = await launchWithPremiumPreset();
    const { bands, bass, treble } = app.equalizerStore.getState();

    await signOut(app);

    expect(app.equalizerStore.getState()).toMatchObject({
      activePresetId: 'custom',
      bands,
      bass,
      treble,
    });
  });

  test('becomes Custom at a launch without premium', async () => {
    const app = await launchWithPremiumPreset();
    await app.services.keyValueStorage.removeItem('entitlement');

    const { equalizerStore } = await relaunchTestApp(app);

    expect(getActivePresetName(equalizerStore.getState())).toBe('Custom');
  });
});
