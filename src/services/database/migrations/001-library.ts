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
    searchText TEXT NOT NULL
  );
  CREATE INDEX tracksByUri ON tracks (uri);
  CREATE INDEX tracksByContentHash ON tracks (contentHash);
  CREATE INDEX tracksByArtworkPath ON tracks (artworkPath);
  CREATE INDEX tracksByFolder ON tracks (folder);
  CREATE INDEX tracksByArtistId ON tracks (artistId);
  CREATE INDEX tracksByGenreId ON tracks (genreId);
  CREATE INDEX tracksByAlbumKey ON tracks (albumKey);
  CREATE INDEX tracksByAlbumId ON tracks (albumId);
  CREATE INDEX tracksByAlbumArtistId ON tracks (albumArtistId);
  CREATE INDEX tracksByTitle ON tracks (titleSortKey, source, id);
  CREATE INDEX tracksByAddedAt ON tracks (addedAt);
  CREATE INDEX favouriteTracks ON tracks (titleSortKey) WHERE favourite;
  CREATE INDEX playedTracks ON tracks (playCount, lastPlayedAt) WHERE playCount > 0;
  CREATE INDEX videoTracks ON tracks (id) WHERE source = 'video';

  -- Always one row. userId is null while nobody is signed in.
  CREATE TABLE activeAccount (userId TEXT);
  INSERT INTO activeAccount VALUES (NULL);

  -- The tracks that playlists and search show: all but the cloud tracks of other accounts.
  CREATE VIEW visibleTracks AS SELECT * FROM tracks
    WHERE source <> 'cloud' OR ownerId = (SELECT userId FROM activeAccount);

  -- The tracks under Folders, Artists, Albums and Genres. The other sources have their own segment.
  CREATE VIEW libraryTracks AS SELECT * FROM tracks WHERE source IN ('local', 'video');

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
