export const CREATE_DEVICE_LIBRARY = `
  -- What is known about each track of the phone's own library, whose details are read on demand.
  CREATE TABLE deviceTracks (
    trackId TEXT PRIMARY KEY REFERENCES tracks ON DELETE CASCADE,
    signature TEXT NOT NULL,
    hasReadTags INTEGER NOT NULL,
    hasReadArtwork INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
`;
