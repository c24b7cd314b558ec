import times from 'lodash/times';

import { PREMIUM_PRESETS } from '@/domain/equalizer/presets';
import { launchWithAccount, PREMIUM_USER } from '@test/support/account';
import { seedPlaylistSource, setAlarm } from '@test/support/alarm';
import { createStation } from '@test/support/create-station';
import { launchWithTracks } from '@test/support/library';
import { advanceTime, getAudibleTitles } from '@test/support/playback';
import { launchTestApp, relaunchTestApp } from '@test/support/test-app';
import { exportBackup, restoreBackup } from '@test/support/text-files';

/** Restores the backup of a phone that `arrangeOld` set up on one that `arrangeNew` set up. */
async function moveToNewPhone(arrangeOld, arrangeNew = () => {}, options = {}) {
  const [oldPhone, app] = [await launchTestApp(), await launchTestApp()];
  await arrangeOld(oldPhone);
  await arrangeNew(app);
  return { ...app, report: await restoreBackup(app, await exportBackup(oldPhone), options) };
}

function addStations({ stationStore }, names) {
  const added = names.map((name) => createStation(name));
  stationStore.getState().mergeFavourites({ added, removedIds: [] });
}

function savePreset({ equalizerStore }, name, bass = 3) {
  equalizerStore.setState({ bass });
  equalizerStore.getState().savePreset(name);
}

describe('stations', () => {
  test('restored stations join the favourites', async () => {
    const { stationStore } = await moveToNewPhone(
      (app) => addStations(app, ['A', 'B']),
      (app) => addStations(app, ['B', 'C']),
    );

    expect(stationStore.getState().favourites.map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  });

  test('a line break in a name becomes a space', async () => {
    const { stationStore } = await moveToNewPhone((app) => addStations(app, ['Night\nFM']));

    expect(stationStore.getState().favourites).toMatchObject([{ name: 'Night FM' }]);
  });

  test('stations beyond the limit of 1,000 are counted', async () => {
    const { report } = await moveToNewPhone(
      (app) => addStations(app, ['A', 'B', 'C']),
      (app) => addStations(app, times(999, String)),
    );

    expect(report.stations).toMatchObject({ addedItems: [{ name: 'A' }], overflowCount: 2 });
  });
});

describe('presets', () => {
  test('a preset is numbered if one with other gains has its name', async () => {
    const { equalizerStore } = await moveToNewPhone(
      (app) => savePreset(app, 'Car', 3),
      (app) => savePreset(app, 'Car', 6),
    );

    expect(equalizerStore.getState().userPresets).toMatchObject([
      { name: 'Car', bass: 6 },
      { name: 'Car (2)', bass: 3 },
    ]);
  });

  test('a preset with the same name and gains is not added', async () => {
    const { equalizerStore } = await moveToNewPhone(
      (app) => savePreset(app, 'Car'),
      (app) => savePreset(app, 'Car'),
    );

    expect(equalizerStore.getState().userPresets).toHaveLength(1);
  });

  test('an active preset beyond the limit of 100 becomes Custom', async () => {
    const { equalizerStore } = await moveToNewPhone(
      (app) => savePreset(app, 'Car', 6),
      (app) => times(100, (index) => savePreset(app, `Preset ${index}`)),
    );

    expect(equalizerStore.getState()).toMatchObject({ activePresetId: 'custom', bass: 6 });
  });

  test('an active premium preset becomes Custom on a free plan', async () => {
    const oldPhone = await launchWithAccount(PREMIUM_USER);
    oldPhone.equalizerStore.getState().selectPreset(PREMIUM_PRESETS[0].id);
    const app = await launchTestApp();

    await restoreBackup(app, await exportBackup(oldPhone));

    expect(app.equalizerStore.getState().activePresetId).toBe('custom');
  });
});

describe('settings and the alarm', () => {
  function setCrossfade({ settingsStore }) {
    settingsStore.getState().updateSettings({ crossfadeSec: 4 });
  }

  test('restored settings survive a restart', async () => {
    const { settingsStore } = await relaunchTestApp(await moveToNewPhone(setCrossfade));

    expect(settingsStore.getState().crossfadeSec).toBe(4);
  });

  test('the user can keep the settings of the phone', async () => {
    const { settingsStore } = await moveToNewPhone(() => {}, setCrossfade, {
      replacesSettings: false,
    });

    expect(settingsStore.getState().crossfadeSec).toBe(4);
  });

  test('the user can keep the alarm of the phone', async () => {
    const { alarmStore } = await moveToNewPhone(() => {}, setAlarm, { replacesAlarm: false });

    expect(alarmStore.getState()).toMatchObject({ enabled: true, time: '22:01' });
  });

  test('a restored alarm rings with its restored playlist', async () => {
    const oldPhone = await launchTestApp();
    await setAlarm(oldPhone, { sourceRef: await seedPlaylistSource(oldPhone, 'Morning', ['A']) });
    const app = await launchWithTracks(['A']);

    await restoreBackup(app, await exportBackup(oldPhone));
    await advanceTime(app, 70_000);

    expect(getAudibleTitles(app)).toEqual(['A']);
  });

  test('a sleep timer that was running is not started', async () => {
    const { sleepStore } = await moveToNewPhone((app) => app.sleepStore.getState().startTimer());

    expect(sleepStore.getState().enabled).toBe(false);
  });
});
