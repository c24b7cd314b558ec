import { CREATE_LIBRARY } from './001-library';
import { CREATE_QUEUE } from './002-queue';
import { CREATE_PLAYLISTS } from './003-playlists';
import { CREATE_CLOUD } from './004-cloud';
import { CREATE_DEVICE_LIBRARY } from './005-device-library';
import { ADD_TRACK_EXTRAS } from './006-track-extras';

/** `PRAGMA user_version` counts the applied entries. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  CREATE_LIBRARY,
  CREATE_QUEUE,
  CREATE_PLAYLISTS,
  CREATE_CLOUD,
  CREATE_DEVICE_LIBRARY,
  ADD_TRACK_EXTRAS,
];
