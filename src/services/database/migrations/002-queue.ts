export const CREATE_QUEUE = `
  CREATE TABLE queuedStations (
    stationId TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE queueItems (
    id INTEGER PRIMARY KEY,
    position INTEGER NOT NULL,
    originalOrder INTEGER NOT NULL,
    trackId TEXT REFERENCES tracks ON DELETE CASCADE,
    stationId TEXT REFERENCES queuedStations,
    origin TEXT NOT NULL,
    CHECK ((trackId IS NULL) <> (stationId IS NULL))
  );
  CREATE INDEX queueItemsByTrackId ON queueItems (trackId);
  CREATE INDEX queueItemsByStationId ON queueItems (stationId) WHERE stationId NOT NULL;

  CREATE TABLE playerState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currentItemId INTEGER,
    nextItemId INTEGER NOT NULL DEFAULT 1,
    positionMs INTEGER NOT NULL DEFAULT 0,
    repeat TEXT NOT NULL DEFAULT 'off',
    shuffle INTEGER NOT NULL DEFAULT 0,
    shuffleSeed INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO playerState (id) VALUES (1);
`;
