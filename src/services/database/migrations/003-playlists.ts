export const CREATE_PLAYLISTS = `
  CREATE TABLE playlists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,

    -- Derived from name.
    nameKey TEXT NOT NULL UNIQUE,
    sortKey TEXT NOT NULL
  );

  CREATE TABLE playlistItems (
    playlistId TEXT NOT NULL REFERENCES playlists ON DELETE CASCADE,
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    position INTEGER NOT NULL,
    PRIMARY KEY (trackId, playlistId)
  ) WITHOUT ROWID;
  CREATE INDEX playlistItemsByPosition ON playlistItems (playlistId, position);
`;
