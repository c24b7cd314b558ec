// These use node:assert, because thousands of Jest's expect calls take seconds.
import assert from 'node:assert/strict';

import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import { getCurrentItem } from '@/domain/queue/queue';
import { selectPlayerSnapshot } from '@/services/queue/queue-repository';

import type { Session } from './session';

/** A fake source stays `playing` until its next position event. */
const POSITION_INTERVAL_SEC = 0.25;
/** The current source, the one that fades out and the preloaded one. */
const MAX_OPEN_SOURCE_COUNT = 3;
/** The source and the fallback may each be silent for 10 s before the tone plays. */
const MAX_ALARM_SILENCE_MS = 20_000;

export function countAudibleSounds({ app }: Session) {
  return app.services.audioSourceFactory.getAudibleTitles().length + app.playingTones.size;
}

export function assertOneAudibleTrack(session: Session) {
  const { app } = session;
  if (countAudibleSounds(session) <= 1) {
    session.overlapLimitSec = app.settingsStore.getState().crossfadeSec;
    return;
  }
  const titles = app.services.audioSourceFactory.getAudibleTitles();
  const fileTitles = titles.filter((title) => !/^(http|Device)/.test(title));
  const overlapSec = app.positionStore.getState().positionMs / 1000;
  const isCrossfade =
    countAudibleSounds(session) === 2 &&
    fileTitles.length === 2 &&
    overlapSec <= session.overlapLimitSec + POSITION_INTERVAL_SEC;
  assert(isCrossfade, `Audible at once: ${titles.join()} and ${app.playingTones.size} tones`);
}

function assertValidQueue({ items, currentIndex, nextItemId }) {
  assert(
    items.length === 0 ? currentIndex === 0 : items[currentIndex],
    'currentIndex is out of range',
  );
  assert(uniqBy(items, 'id').length === items.length, 'An item id is repeated');
  assert(
    items.every(({ id }) => id < nextItemId),
    'nextItemId is in use',
  );
  assert(
    items.slice(1).every(({ position }, index) => position > items[index].position),
    'The positions do not ascend',
  );
}

export function assertValidQueues({ app }: Session) {
  const state = app.playerStore.getState();
  assertValidQueue(state);
  if (state.suspendedQueue) assertValidQueue(state.suspendedQueue);
  assert(
    (state.status === 'idle') === (state.items.length === 0),
    `status is ${state.status} with ${state.items.length} items`,
  );
}

function assertPlayerMatchesAudio({ app }: Session) {
  const state = app.playerStore.getState();
  const { track, station } = state.currentMedia ?? {};
  const item = getCurrentItem(state);
  const { getAudibleTitles, getOpenTitles } = app.services.audioSourceFactory;
  assert.equal(track?.id ?? station?.stationId, item?.trackId ?? item?.stationId);
  assert(getOpenTitles().length <= MAX_OPEN_SOURCE_COUNT, `Still open: ${getOpenTitles().join()}`);
  if (state.status === 'playing') {
    // The title of a CUE track starts with the title of its image.
    const isAudible = getAudibleTitles().some((title) =>
      (track?.title ?? station.streamUrl).startsWith(title),
    );
    assert(isAudible, 'status is playing, but the current item is silent');
  } else if (state.status !== 'loading') {
    assert(getAudibleTitles().length === 0, `status is ${state.status}, but a source is audible`);
  }
}

function assertTimersMatchAudio({ app }: Session) {
  const nowMs = app.services.scheduler.getCurrentTimeMs();
  const { ringing } = app.alarmStore.getState();
  const { enabled, endsAt } = app.sleepStore.getState();
  assert(enabled ? endsAt >= nowMs : endsAt === null, `The sleep timer has endsAt ${endsAt}`);
  assert(
    Boolean(ringing) === Boolean(app.playerStore.getState().suspendedQueue),
    'ringing and suspendedQueue disagree',
  );
  if (ringing) {
    assert(
      ringing.hasAudio || nowMs - ringing.startedAt <= MAX_ALARM_SILENCE_MS,
      'The alarm is silent',
    );
  } else {
    assert(app.playingTones.size === 0, 'The tone outlived the alarm');
    assert(app.alarmGain.finalValue === 1, 'The alarm gain does not return to 1');
  }
  if (!enabled) assert(app.sleepGain.finalValue === 1, 'The sleep gain does not return to 1');
}

async function assertQueueIsSaved({ app }: Session) {
  const state = app.playerStore.getState();
  const { items, currentIndex } = state.suspendedQueue ?? state;
  const saved = await selectPlayerSnapshot(app.services.database);
  assert(
    isEqual([saved.items, saved.currentIndex], [items, currentIndex]),
    'The saved queue differs',
  );
}

/** Holds only while no work is pending. */
export async function assertSettledState(session: Session) {
  assert.ifError(session.app.services.logger.loggedErrors.shift());
  assertPlayerMatchesAudio(session);
  assertTimersMatchAudio(session);
  await assertQueueIsSaved(session);
}
