import { nanoid } from 'nanoid/non-secure';

const TRACK_ID_LENGTH = 12;

export function createTrackId(): string {
  return nanoid(TRACK_ID_LENGTH);
}
