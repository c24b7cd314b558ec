export const ADD_TRACK_EXTRAS = `
  ALTER TABLE tracks ADD COLUMN segmentStartSample INTEGER;
  ALTER TABLE tracks ADD COLUMN imageSampleCount INTEGER;
  ALTER TABLE tracks ADD COLUMN trackGainDb REAL;
  ALTER TABLE tracks ADD COLUMN trackPeak REAL;
  ALTER TABLE tracks ADD COLUMN albumGainDb REAL;
  ALTER TABLE tracks ADD COLUMN albumPeak REAL;

  -- json is the Lyrics. A table of its own keeps it out of the pages that lists read.
  CREATE TABLE lyrics (
    trackId TEXT PRIMARY KEY REFERENCES tracks ON DELETE CASCADE,
    json TEXT NOT NULL
  );
`;
