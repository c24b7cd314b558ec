import type { AlarmSettings } from '@/domain/alarm/alarm';

import { createStation } from './create-station';
import { recordGain } from './gain-recorder';
import { seedTracks, type TrackSeed } from './library';
import { advanceTime, getAudibleTitles } from './playback';
import { seedPlaylist } from './playlists';
import { launchTestApp, type TestApp } from './test-app';

export const STATION = createStation('Night Harbour FM');
export const STATION_SOURCE = { kind: 'station', station: STATION } as const;
export const WEEKDAYS = 0b0011111;

export type AlarmApp = Awaited<ReturnType<typeof setAlarm>>;

/** Returns a local time in January 2027. The fake scheduler starts on Monday the 11th at 22:00. */
export function getJanuaryTime(day: number, hour: number, minute = 0, second = 0) {
  return new Date(2027, 0, day, hour, minute, second).getTime();
}

export async function seedPlaylistSource(app: TestApp, name: string, seeds: TrackSeed[]) {
  const { id } = await seedPlaylist(app, name, await seedTracks(app, seeds));
  return { kind: 'playlist', playlistId: id } as const;
}

export function recordTones({ context }: TestApp) {
  const playingTones = new Set();
  jest.spyOn(context.audioGraph.context, 'createBufferSource').mockImplementation(() => {
    const tone = {
      connect: jest.fn(),
      start: () => playingTones.add(tone),
      stop: () => playingTones.delete(tone),
    };
    return tone;
  });
  return playingTones;
}

/** Turns the alarm on: by default for 22:01, one minute after the fake scheduler's start. */
export async function setAlarm(
  app: TestApp,
  { time = '22:01', days = 0, ...sound }: Partial<AlarmSettings> = {},
) {
  const alarmApp = {
    ...app,
    alarmGain: recordGain(app, 'alarmGain'),
    playingTones: recordTones(app),
  };
  app.alarmStore.getState().updateSound(sound);
  app.alarmStore.getState().updateSchedule({ enabled: true, time, days });
  await advanceTime(app);
  return alarmApp;
}

export async function launchWithAlarm(settings?: Partial<AlarmSettings>) {
  return setAlarm(await launchTestApp(), settings);
}

export function advanceTimeTo(app: TestApp, timeMs: number) {
  return advanceTime(app, timeMs - app.services.scheduler.getCurrentTimeMs());
}

export async function advanceToAlarm(app: AlarmApp) {
  await advanceTimeTo(app, app.alarmStore.getState().nextFireAt!);
  return app;
}

/** Returns the titles of the audible sources, and "tone" for the built-in tone. */
export function getAudibleSounds(app: AlarmApp) {
  return [...getAudibleTitles(app), ...[...app.playingTones].map(() => 'tone')];
}
