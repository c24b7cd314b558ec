import { getIdentityKey } from '@/domain/text/normalize';
import { createUniqueName } from '@/domain/text/unique-name';

import { BUILT_IN_PLAYLIST_NAMES, type PlaylistIdentity } from './playlist';

const MAX_NAME_LENGTH = 80;

/** Returns the message for a trimmed `name` that is not allowed beside `otherNames`, or null. */
export function getPlaylistNameError(name: string, otherNames: string[]): string | null {
  if (name === '') return 'Enter a name for the playlist.';
  // Code points, so that an emoji is one character.
  if ([...name].length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;

  const nameKey = getIdentityKey(name);
  const usedNames = [...Object.values(BUILT_IN_PLAYLIST_NAMES), ...otherNames];
  const equalName = usedNames.find((usedName) => getIdentityKey(usedName) === nameKey);
  return equalName ? `You already have a playlist called “${equalName}”.` : null;
}

/** Returns a function that makes each `baseName` unique among `playlists` and its earlier results. */
export function createPlaylistNameAllocator(
  playlists: readonly PlaylistIdentity[],
): (baseName: string) => string {
  const usedNames = [
    ...Object.values(BUILT_IN_PLAYLIST_NAMES),
    ...playlists.map(({ name }) => name),
  ];
  const usedNameKeys = new Set(usedNames.map(getIdentityKey));
  return (baseName) => {
    const name = createUniqueName(baseName, MAX_NAME_LENGTH, usedNameKeys);
    usedNameKeys.add(getIdentityKey(name));
    return name;
  };
}
