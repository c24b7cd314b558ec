import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceToAlarm,
  getAudibleSounds,
  getJanuaryTime,
  launchWithAlarm,
  seedPlaylistSource,
  setAlarm,
  STATION,
  STATION_SOURCE,
  WEEKDAYS,
} from '@test/support/alarm';
import { advanceTime, getAudibleTitles, startPlayback } from '@test/support/playback';
import {
  adjustControl,
  longPressButton,
  pressButton,
  renderRoutes,
} from '@test/support/render-app';
import { launchTestApp, relaunchTestApp } from '@test/support/test-app';

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectButton(name: string | RegExp) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

describe('Now Playing', () => {
  test('acceptance check 8: long-pressing Sleep turns it on for 30 min, and again turns it off', async () => {
    const app = await startPlayback();
    renderRoutes(app, '/player');

    await longPressButton('Sleep timer off');
    expect(app.sleepStore.getState().endsAt).toBe(getJanuaryTime(11, 22, 30));

    await longPressButton('Sleep timer on, 30 min left');
    await expectButton('Sleep timer off');
  });

  test('long-pressing Alarm shows the alarm time on the button', async () => {
    renderRoutes(await startPlayback(), '/player');

    await longPressButton('Alarm off');

    await expectButton('Alarm on, 07:00');
  });
});

describe('the sleep sheet', () => {
  test('opens from Settings with the end time', async () => {
    renderRoutes(await launchTestApp(), '/settings');

    await pressButton(/^Sleep timer/);

    await expectText('Ends at 22:30');
  });

  test('starts the timer with the duration of the dial', async () => {
    const app = await startPlayback();
    renderRoutes(app, '/sleep');

    await adjustControl('Duration', 'increment');
    await pressButton('Start');

    expect(app.sleepStore.getState().endsAt).toBe(getJanuaryTime(11, 22, 35));
  });

  test('restarts a running timer with a new duration', async () => {
    const app = await startPlayback();
    await app.sleepStore.getState().startTimer();
    renderRoutes(app, '/sleep');

    await pressControl('radio', '90 min');
    await pressButton('Restart');

    await expectText('Ends at 23:30');
  });

  test('says that a song of the system player is only paused', async () => {
    renderRoutes(
      await startPlayback({ tracks: [{ title: 'A', source: 'deviceLibrary' }] }),
      '/sleep',
    );

    await expectText(/can’t fade, so they are only paused/);
  });
});

describe('the alarm sheet', () => {
  test('turns the alarm on when its time changes', async () => {
    renderRoutes(await launchTestApp(), '/alarm');

    await adjustControl('Hour', 'decrement');

    await expectText('Rings once tomorrow, in 8 hr');
  });

  test('moves the alarm to a repeat day', async () => {
    renderRoutes(await launchTestApp(), '/alarm');

    await pressControl('checkbox', 'Friday');

    await expectText(/^Rings on Friday/);
  });

  test('switches between am and pm on a 12-hour clock', async () => {
    const app = await launchTestApp();
    app.services.localization.settings.uses24HourClock = false;
    renderRoutes(app, '/alarm');

    await pressButton('am');

    expect(app.alarmStore.getState().time).toBe('19:00');
  });

  test('checks a favourite station once it is chosen', async () => {
    const app = await launchWithAlarm();
    app.stationStore.getState().toggleFavourite(STATION);
    renderRoutes(app, '/alarm');

    await pressButton(/^Wake to/);
    await pressControl('radio', /^Night Harbour FM/);

    await expectText('The station is reachable');
  });

  test('warns of a station that does not respond', async () => {
    const app = await launchWithAlarm({ sourceRef: STATION_SOURCE });
    app.services.audioSourceFactory.failingUrls.add(STATION.streamUrl);

    renderRoutes(app, '/alarm');

    await expectText('The station isn’t responding');
  });

  test('names the playlist that replaces the station', async () => {
    const app = await launchWithAlarm({ sourceRef: STATION_SOURCE });
    await seedPlaylistSource(app, 'Morning', ['X']);

    renderRoutes(app, '/alarm');

    await expectText('“Morning” plays if the station fails');
  });

  test('warns of a playlist that was deleted', async () => {
    renderRoutes(
      await launchWithAlarm({ sourceRef: { kind: 'playlist', playlistId: 'deleted' } }),
      '/alarm',
    );

    await expectText('The playlist was deleted, so the tone will play');
  });

  test('states the consequence of a denied notification permission', async () => {
    const app = await launchTestApp();
    app.services.alarmNotifier.promptAnswer = 'denied';
    renderRoutes(app, '/alarm');

    await pressControl('switch', /^Alarm off/);

    await expectText('Notifications are off, so the alarm rings only while Duskdial is running');
  });

  test('reports a missed alarm', async () => {
    const app = await relaunchTestApp(await launchWithAlarm(), {
      startTimeMs: getJanuaryTime(12, 9),
    });
    app.toastStore.getState().dismissToast();

    renderRoutes(app, '/alarm');

    await expectText(/^Missed alarm at 22:01 yesterday/);
  });

  test('is summarized in Settings', async () => {
    renderRoutes(await launchWithAlarm({ time: '07:00', days: WEEKDAYS }), '/settings');

    await expectText('07:00, weekdays');
  });
});

describe('the ringing screen', () => {
  async function renderRingingAlarm() {
    const app = await launchWithAlarm({ sourceRef: STATION_SOURCE });
    renderRoutes(app, '/bedside');
    return advanceToAlarm(app);
  }

  test('opens at a launch that finds the alarm due', async () => {
    renderRoutes(
      await relaunchTestApp(await launchWithAlarm(), { startTimeMs: getJanuaryTime(11, 22, 2) }),
      '/',
    );

    await expectButton(/^Snooze/);
  });

  test('returns to the bedside clock on Snooze', async () => {
    await renderRingingAlarm();

    await pressButton(/^Snooze/);

    await expectText('in 9 min');
  });

  test('silences the alarm on Stop', async () => {
    const app = await renderRingingAlarm();

    await pressButton('Stop');

    expect(getAudibleSounds(app)).toEqual([]);
  });

  test('leaves the station playing on Keep listening', async () => {
    await renderRingingAlarm();

    await pressButton('Keep listening');

    await expectButton('Close the bedside clock');
    await expectButton('Pause');
  });

  test('opens again if another screen closes it', async () => {
    await renderRingingAlarm();
    const firstStopButton = await screen.findByRole('button', { name: 'Stop' });

    router.back();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Stop' }) === firstStopButton).toBe(false),
    );
  });

  test('says when the station has failed', async () => {
    const app = await renderRingingAlarm();

    app.services.audioSourceFactory.sources.at(-1).emitEnded();
    await advanceTime(app);

    await expectText('Your station couldn’t play');
  });
});

describe('the bedside clock', () => {
  test.each(['/sleep', '/alarm'])('opens from %s with both countdowns', async (url) => {
    const app = await setAlarm(await startPlayback(), { time: '07:00' });
    await app.sleepStore.getState().startTimer();
    renderRoutes(app, url);

    await pressButton('Bedside clock');

    await expectText('in 9 hr');
    await expectText('30:00');
  });

  test('pauses the music', async () => {
    const app = await startPlayback();
    renderRoutes(app, '/bedside');

    await pressButton('Pause');

    expect(getAudibleTitles(app)).toEqual([]);
  });
});
