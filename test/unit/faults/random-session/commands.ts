// Each command takes the session and two random natural numbers. One that starts work with `void`
// lets the next command arrive while that work is pending.
import { getTimeOfDay, serializeTimeOfDay } from '@/domain/clock/time-of-day';
import { getDeviceTrackId } from '@/domain/device-library/device-item';
import { createTrackInput } from '@/domain/queue/queue';
import { readClock } from '@/services/clock/localization';
import { selectIds } from '@/services/database/json-sql';
import { seedTracks } from '@test/support/library';
import { advanceTime } from '@test/support/playback';

import { createTrackSeeds, DEVICE_ITEMS, restartSession, type Session, STATIONS } from './session';

type Command = (session: Session, first: number, second: number) => unknown;

const SESSION_EVENTS = [
  ...['play', 'pause', 'stop', 'skipToNext', 'interruptionBegan', 'outputDisconnected'].map(
    (type) => ({ type }),
  ),
  { type: 'interruptionEnded', shouldResume: true },
];

function pickItem<Item>(items: readonly Item[], number: number) {
  return items[number % items.length];
}

function getPlayer({ app }: Session) {
  return app.playerStore.getState();
}

/** Sometimes one past the end. */
function pickIndex(session: Session, number: number) {
  return number % (getPlayer(session).items.length + 1);
}

async function pickTrackIds({ app }: Session, start: number, count: number) {
  const trackIds = await selectIds(app.services.database, 'SELECT id FROM tracks ORDER BY rowid');
  return Array.from({ length: 1 + (count % 6) }, (_, offset) => pickItem(trackIds, start + offset));
}

function createQueueCommand(actionName: string): Command {
  return async (session, start, count) => {
    const input = createTrackInput(await pickTrackIds(session, start, count), 'Music');
    void getPlayer(session)[actionName](input);
  };
}

function pickSource({ playlist }: Session, number: number) {
  const playlistSources = [playlist.id, playlist.id, 'deleted'].map((playlistId) => ({
    kind: 'playlist',
    playlistId,
  }));
  const stationSources = STATIONS.map((station) => ({ kind: 'station', station }));
  return pickItem([null, ...playlistSources, ...stationSources], number);
}

const PLAYER_COMMANDS: Record<string, Command> = {
  play: (session) => void getPlayer(session).play(),
  togglePlayback: (session) => void getPlayer(session).togglePlayback(),
  seekTo: (session, positionMs) => getPlayer(session).seekTo(positionMs % 26_000),
  skipToNext: (session) => void getPlayer(session).skipToNext(),
  skipToPrevious: (session) => void getPlayer(session).skipToPrevious(),
  skipToIndex: (session, number) => void getPlayer(session).skipToIndex(pickIndex(session, number)),
  cycleRepeatMode: (session) => getPlayer(session).cycleRepeatMode(),
  setTransition: ({ app }, first, second) =>
    app.settingsStore
      .getState()
      .updateSettings({ crossfadeSec: pickItem([0, 3, 10], first), gapless: second % 2 === 0 }),
};

const QUEUE_COMMANDS: Record<string, Command> = {
  playQueue: createQueueCommand('playQueue'),
  shufflePlayQueue: createQueueCommand('shufflePlayQueue'),
  playNext: createQueueCommand('playNext'),
  addToQueue: createQueueCommand('addToQueue'),
  playDeviceTrackNext(session, number) {
    const trackId = getDeviceTrackId(pickItem(DEVICE_ITEMS, number));
    void getPlayer(session).playNext(createTrackInput([trackId], 'Device Library'));
  },
  playStations: ({ app }, number) =>
    void app.stationStore.getState().playStations(STATIONS, number % STATIONS.length, 'Radio'),
  playStationNext: ({ app }, number) =>
    void app.stationStore.getState().playStationNext(pickItem(STATIONS, number)),
  moveItem: (session, first, second) =>
    getPlayer(session).moveItem(pickIndex(session, first), pickIndex(session, second)),
  removeItem(session, number) {
    const { items, removeItems, restoreItems } = getPlayer(session);
    const index = pickIndex(session, number);
    if (!items[index]) return;
    void removeItems(({ id }) => id === items[index].id);
    const onPress = () => void restoreItems([items[index]], index);
    session.app.toastStore.getState().showToast('Removed', { label: 'Undo', onPress });
  },
  pressUndo({ app }) {
    const { toast, dismissToast } = app.toastStore.getState();
    dismissToast();
    toast?.action?.onPress();
  },
  clearUpcoming: (session) => getPlayer(session).clearUpcoming(),
  toggleShuffle: (session) => getPlayer(session).toggleShuffle(),
};

const TIMER_COMMANDS: Record<string, Command> = {
  toggleSleepTimer(session, first, second) {
    const { updateSettings, toggleTimer } = session.app.sleepStore.getState();
    updateSettings({
      durationMin: 5,
      fadeOut: first % 4 > 0,
      sourceRef: pickSource(session, second),
    });
    void toggleTimer();
  },
  advanceToSleepFade({ app }, number) {
    const remainingMs =
      app.sleepStore.getState().endsAt - app.services.scheduler.getCurrentTimeMs();
    return advanceTime(app, Math.max(0, remainingMs - (number % 30_000)));
  },
  setAlarm(session, first, second) {
    const { nowMs, timeZone } = readClock(session.app.context);
    const time = serializeTimeOfDay(getTimeOfDay(nowMs + 60_000, timeZone));
    const { updateSound, updateSchedule } = session.app.alarmStore.getState();
    updateSound({ sourceRef: pickSource(session, first), rampSec: pickItem([0, 30], second) });
    updateSchedule({ enabled: true, time });
  },
  toggleAlarm: ({ app }) => app.alarmStore.getState().toggleAlarm(),
  answerAlarm: ({ app }, number) =>
    app.alarmStore.getState()[pickItem(['snoozeAlarm', 'stopAlarm', 'keepListening'], number)](),
};

const SYSTEM_COMMANDS: Record<string, Command> = {
  advanceMilliseconds: ({ app }, durationMs) => advanceTime(app, durationMs % 1000),
  advanceSeconds: ({ app }, durationMs) => advanceTime(app, durationMs % 8000),
  advanceMinute: ({ app }, durationMs) => advanceTime(app, durationMs % 70_000),
  emitSessionEvent: ({ app }, number) =>
    app.services.mediaSession.emitEvent(pickItem(SESSION_EVENTS, number)),
  setOnline: ({ app }, number) => app.services.networkMonitor.setOnline(number % 3 > 0),
  setOpenDelay({ app }, number) {
    app.services.audioSourceFactory.setOpenDelay(pickItem([0, 0, 300, 4000], number));
  },
  stallStation: ({ app }) =>
    app.services.audioSourceFactory.sources
      .findLast(({ state, title }) => state === 'playing' && title.startsWith('http'))
      ?.emitStall(),
  async deleteTracks(session, start, count) {
    const { setSelection, deleteList } = session.app.libraryStore.getState();
    setSelection(await pickTrackIds(session, start, count));
    void deleteList({ kind: 'selection', id: '' });
  },
  deleteCurrentTrack({ app }) {
    const track = app.playerStore.getState().currentMedia?.track;
    if (track) void app.libraryStore.getState().deleteList({ kind: 'track', id: track.id });
  },
  async deleteFile({ app: { services } }, number) {
    const file = pickItem(await services.fileStorage.listFiles('tracks'), number);
    if (file) await services.fileStorage.deleteFile(file.path);
  },
  async importTracks(session) {
    const { app, playlist } = session;
    const [trackId] = await seedTracks(app, createTrackSeeds(String(++session.importCount)));
    await app.playlistStore.getState().addToPlaylist(playlist, { kind: 'track', id: trackId });
  },
  restartApp: restartSession,
};

export const COMMANDS = {
  ...PLAYER_COMMANDS,
  ...QUEUE_COMMANDS,
  ...TIMER_COMMANDS,
  ...SYSTEM_COMMANDS,
};
