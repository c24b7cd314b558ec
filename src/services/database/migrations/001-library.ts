const IS_LIBRARY_TRACK = `source IN ('local', 'video')`;

export const CREATE_LIBRARY = `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    uri TEXT NOT NULL,
    folder TEXT NOT NULL,
    fileName TEXT NOT NULL,
    byteCount INTEGER NOT NULL,
    contentHash TEXT,
    artworkPath TEXT,
    addedAt INTEGER NOT NULL,
    cloudKey TEXT,
    downloaded INTEGER NOT NULL,
    ownerId TEXT,
    availability TEXT NOT NULL,
    favourite INTEGER NOT NULL,
    playCount INTEGER NOT NULL,
    lastPlayedAt INTEGER,

    title TEXT NOT NULL,
    artist TEXT NOT NULL,
    album TEXT NOT NULL,
    albumArtist TEXT NOT NULL,
    isCompilation INTEGER NOT NULL,
    genre TEXT NOT NULL,
    year INTEGER,
    trackNumber INTEGER,
    discNumber INTEGER,

    format TEXT NOT NULL,
    durationMs INTEGER NOT NULL,
    sampleRate INTEGER,
    sampleCount INTEGER,
    bitDepth INTEGER,
    bitrateKbps INTEGER,

    -- Derived from the columns above.
    artistId TEXT NOT NULL,
    genreId TEXT NOT NULL,
    albumKey TEXT NOT NULL,
    albumId TEXT,
    albumArtistId TEXT,
    titleSortKey TEXT NOT NULL,
    artistSortKey TEXT NOT NULL,
    albumSortKey TEXT NOT NULL,
    folderSortKey TEXT NOT NULL,
    albumSearchText TEXT NOT NULL,
    ownSearchText TEXT NOT NULL
  );
  CREATE INDEX tracksByUri ON tracks (uri);
  CREATE INDEX tracksByContentHash ON tracks (contentHash) WHERE contentHash NOT NULL;
  CREATE INDEX tracksByArtworkPath ON tracks (artworkPath) WHERE artworkPath NOT NULL;
  CREATE INDEX tracksByArtistId ON tracks (artistId);
  CREATE INDEX tracksByAlbumKey ON tracks (albumKey) WHERE ${IS_LIBRARY_TRACK};
  CREATE INDEX tracksByAlbumId ON tracks (albumId) WHERE albumId NOT NULL;
  CREATE INDEX tracksByAlbumArtistId ON tracks (albumArtistId) WHERE albumArtistId NOT NULL;
  CREATE INDEX tracksByAddedAt ON tracks (addedAt);
  CREATE INDEX favouriteTracks ON tracks (titleSortKey) WHERE favourite;
  CREATE INDEX playedTracks ON tracks (playCount, lastPlayedAt) WHERE playCount > 0;
  CREATE INDEX videoTracks ON tracks (id) WHERE source = 'video';

  -- Covering indexes, for the reads that may span every track. The table's rows are much wider.
  CREATE INDEX tracksByFolder ON tracks (folder, source, durationMs, addedAt, year)
    WHERE ${IS_LIBRARY_TRACK};
  CREATE INDEX tracksByGenreId ON tracks (genreId, source, durationMs, addedAt, year)
    WHERE ${IS_LIBRARY_TRACK};
  CREATE INDEX tracksByTitle ON tracks (titleSortKey, source, id, availability);
  CREATE INDEX tracksBySearchText
    ON tracks (albumSearchText, discNumber, trackNumber, ownSearchText, id, source, ownerId);
  CREATE INDEX trackDurations ON tracks (id, durationMs);

  -- Always one row. userId is null while nobody is signed in.
  CREATE TABLE activeAccount (userId TEXT);
  INSERT INTO activeAccount VALUES (NULL);

  -- The tracks that playlists and search show: all but the cloud tracks of other accounts.
  CREATE VIEW visibleTracks AS SELECT * FROM tracks
    WHERE source <> 'cloud' OR ownerId = (SELECT userId FROM activeAccount);

  -- The other tracks. Excluding these spares a long list its join with visibleTracks.
  CREATE VIEW hiddenTracks AS SELECT * FROM tracks
    WHERE ownerId NOT NULL AND ownerId IS NOT (SELECT userId FROM activeAccount)
      AND source = 'cloud';

  -- The tracks under Folders, Artists, Albums and Genres. The other sources have their own segment.
  CREATE VIEW libraryTracks AS SELECT * FROM tracks WHERE ${IS_LIBRARY_TRACK};

  -- Totals are stored, so that listing collections does not read the tracks.
  CREATE TABLE collections (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    parentId TEXT NOT NULL,
    title TEXT NOT NULL,
    subtitle TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    trackCount INTEGER NOT NULL DEFAULT 0,
    durationMs INTEGER NOT NULL DEFAULT 0,
    addedAt INTEGER,
    year INTEGER,
    artworkPaths TEXT NOT NULL DEFAULT '[]',
    PRIMARY KEY (kind, id)
  );
  CREATE INDEX collectionsBySortKey ON collections (kind, sortKey);
  CREATE INDEX collectionsByParentId ON collections (kind, parentId, sortKey);

  -- Stored files to delete unless a track refers to them.
  CREATE TABLE orphanCandidates (path TEXT PRIMARY KEY);
`;
