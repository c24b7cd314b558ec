import type { Page } from '@playwright/test';

import { DEV_SERVER_PORT } from '@dev/dev-server-port';
import { getButton, openPreview, playSampleAlbum } from '@test/e2e/support/preview';
import { createStation } from '@test/support/create-station';

import { captureScreen, freezePosition, test } from './capture';

const SAMPLE_URL = `http://127.0.0.1:${DEV_SERVER_PORT}/samples/Jazz/Lido Steps/03 Parasol.mp3`;
const STATION = createStation('Night Harbour FM', { streamUrl: encodeURI(SAMPLE_URL) });
const LONG_NAME_STATION = createStation(
  '深夜のジャズ放送局 إذاعة الصباح with a very long name indeed',
);

function callAction(page: Page, storeName: string, actionName: string, ...parameters: unknown[]) {
  return page.evaluate(
    (call) =>
      globalThis.duskdial.stores[call.storeName].getState()[call.actionName](...call.parameters),
    { storeName, actionName, parameters },
  );
}

function setJanuaryTime(page: Page, day: number, hour: number, minute = 0, second = 0) {
  return page.clock.setFixedTime(new Date(2027, 0, day, hour, minute, second));
}

async function setStationAlarm(page: Page, station) {
  await callAction(page, 'stationStore', 'toggleFavourite', station);
  const sourceRef = { kind: 'station', station };
  await callAction(page, 'alarmStore', 'updateSound', {
    sourceRef,
    volumePercent: 70,
    rampSec: 45,
  });
  await callAction(page, 'alarmStore', 'updateSchedule', { enabled: true, days: 0b0011111 });
}

test('a night', async ({ page }) => {
  await setJanuaryTime(page, 11, 22, 12);
  await openPreview(page);
  // The station is on loopback, so the capture also works on a machine without a network.
  await page.evaluate(() => globalThis.duskdial.stores.networkStore.setState({ isOnline: true }));
  await playSampleAlbum(page, 'Salt on the Windows');
  await freezePosition(page);
  await getButton(page, /^Open Now Playing/).tap();
  await getButton(page, /^Sleep/).tap();
  await captureScreen(page, 'sleep-default');
  await page.getByRole('radio', { name: '90 min' }).tap();
  await captureScreen(page, 'sleep');

  await getButton(page, 'Start').tap();
  await setJanuaryTime(page, 11, 23, 14, 12);
  await page.getByText('28', { exact: true }).waitFor();
  await captureScreen(page, 'sleep-running');
  await getButton(page, 'Done').tap();
  await setStationAlarm(page, STATION);
  await captureScreen(page, 'player-sleep-and-alarm');

  await getButton(page, /^Alarm/).tap();
  await page.getByText('The station is reachable').waitFor();
  await captureScreen(page, 'alarm');
  await getButton(page, 'Bedside clock').tap();
  await captureScreen(page, 'bedside');

  await setJanuaryTime(page, 12, 7);
  await callAction(page, 'alarmStore', 'checkAlarm');
  await page.getByText('Good morning').waitFor();
  await captureScreen(page, 'alarm-ringing');
});

test('failures on a 12-hour clock', async ({ page, context }) => {
  await setJanuaryTime(page, 11, 22, 48);
  await openPreview(page, '/alarm');
  await captureScreen(page, 'alarm-off');

  await page.evaluate(() => {
    const { alarmNotifier, localization } = globalThis.duskdial.context;
    const settings = { ...localization.getClockSettings(), uses24HourClock: false };
    localization.getClockSettings = () => settings;
    alarmNotifier.promptAnswer = 'denied';
  });
  await context.setOffline(true);
  await setStationAlarm(page, LONG_NAME_STATION);
  await page.getByText('Open Settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alarm-not-ready');

  await setJanuaryTime(page, 12, 7);
  await callAction(page, 'alarmStore', 'checkAlarm');
  await page.getByText('Your station couldn’t play').waitFor();
  await captureScreen(page, 'alarm-ringing-tone');
  await getButton(page, /^Snooze/).tap();
  await captureScreen(page, 'alarm-snoozed');

  await setJanuaryTime(page, 12, 10, 48);
  await callAction(page, 'alarmStore', 'checkAlarm');
  await callAction(page, 'playlistStore', 'createPlaylist', 'Slow Mornings', {
    kind: 'folder',
    id: 'CD rips',
  });
  await callAction(page, 'toastStore', 'dismissToast');
  await captureScreen(page, 'alarm-missed');
  await getButton(page, /^Wake to/).tap();
  await captureScreen(page, 'alarm-source');

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Bedside clock').tap();
  await captureScreen(page, 'bedside-idle');
});
