export const CREATE_CLOUD = `
  -- Each account's latest listing. json is the CloudFile.
  CREATE TABLE cloudFiles (
    key TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL,
    contentHash TEXT NOT NULL,
    artworkPath TEXT,
    json TEXT NOT NULL,
    UNIQUE (ownerId, contentHash)
  );
  CREATE INDEX cloudFilesByArtworkPath ON cloudFiles (artworkPath);
  CREATE INDEX tracksByCloudKey ON tracks (cloudKey) WHERE cloudKey NOT NULL;
  CREATE INDEX tracksByOwnerId ON tracks (ownerId, titleSortKey) WHERE ownerId NOT NULL;

  -- Unfinished transfers, in the order of rowid. error is null unless the transfer failed.
  CREATE TABLE transferJobs (
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    kind TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    error TEXT,
    PRIMARY KEY (trackId, kind)
  );
`;
