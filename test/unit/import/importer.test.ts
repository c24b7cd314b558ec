import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { addOrphanCandidates } from '@/services/library/orphan-files';
import { getFixturePath, getLibraryCasePath } from '@test/support/fixtures';
import { listStoredPaths, runImport, selectDirectory, selectFiles } from '@test/support/import';
import { selectLibraryTracks } from '@test/support/library';
import { createTemporaryDirectory } from '@test/support/temporary-directory';
import { launchTestApp, relaunchTestApp, takeLoggedErrors } from '@test/support/test-app';

const MP3_PATH = getLibraryCasePath('Equal tags/a.mp3');
const FLAC_PATH = getLibraryCasePath('Night Box/CD1/1.flac');
const EMPTY_PATH = getLibraryCasePath('Loose/empty.mp3');
const COVER_PATH = getFixturePath('metadata/cover.jpg');

/** `sourcePaths` maps each path in the new directory "Music" to the file that is copied there. */
function createMusicDirectory(sourcePaths) {
  const directory = join(createTemporaryDirectory(), 'Music');
  for (const [path, sourcePath] of Object.entries(sourcePaths)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    copyFileSync(sourcePath, join(directory, path));
  }
  return selectDirectory(directory);
}

function getFailureReasons({ failures }) {
  return failures.map(({ reason }) => reason);
}

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

describe('folders', () => {
  test('picked files go in "Imported"', async () => {
    await runImport(app, selectFiles(MP3_PATH));

    expect(await selectLibraryTracks(app)).toMatchObject([{ folder: 'Imported' }]);
  });

  test('a directory keeps its structure', async () => {
    await runImport(app, createMusicDirectory({ 'Live/1999/a.mp3': MP3_PATH }));

    expect(await selectLibraryTracks(app)).toMatchObject([{ folder: 'Music/Live/1999' }]);
  });

  test.each(['.hidden.mp3', '.trash/a.mp3', 'a.txt'])(
    '%s in a directory is ignored',
    async (path) => {
      const report = await runImport(app, createMusicDirectory({ [path]: MP3_PATH }));

      expect(report.totalCount).toBe(0);
    },
  );
});

describe('duplicates', () => {
  test('identical content in one import is skipped', async () => {
    const report = await runImport(
      app,
      selectFiles(MP3_PATH, getLibraryCasePath('Equal tags/a copy.mp3')),
    );

    expect(report).toMatchObject({ importedCount: 1, skippedCount: 1 });
  });

  test('content from an earlier import is skipped', async () => {
    await runImport(app, selectFiles(MP3_PATH));

    expect(await runImport(app, selectFiles(MP3_PATH))).toMatchObject({
      importedCount: 0,
      skippedCount: 1,
    });
  });

  test('different files with equal tags are both kept', async () => {
    const report = await runImport(
      app,
      selectFiles(MP3_PATH, getLibraryCasePath('Equal tags/50% off #1 [live].mp3')),
    );

    expect(report.importedCount).toBe(2);
  });

  test('different files with equal names are both kept', async () => {
    const report = await runImport(
      app,
      selectFiles(FLAC_PATH, getLibraryCasePath('Night Box/CD2/1.flac')),
    );

    expect(report.importedCount).toBe(2);
  });

  test('importing a track whose file has gone restores the file', async () => {
    await runImport(app, selectFiles(MP3_PATH));
    const [track] = await selectLibraryTracks(app);
    await app.services.fileStorage.deleteFile(track.uri);

    await runImport(app, selectFiles(MP3_PATH));

    expect(await listStoredPaths(app, ['tracks'])).toEqual([track.uri]);
    expect(await selectLibraryTracks(app)).toEqual([track]);
  });
});

describe('artwork', () => {
  test.each(['cover.jpg', 'Folder.JPG'])('%s is used for a file without artwork', async (name) => {
    await runImport(app, createMusicDirectory({ 'a.mp3': MP3_PATH, [name]: COVER_PATH }));

    const [track] = await selectLibraryTracks(app);
    expect(await listStoredPaths(app, ['artwork'])).toEqual([track.artworkPath]);
  });

  test('a disc folder uses the cover of its album folder', async () => {
    await runImport(
      app,
      createMusicDirectory({ 'CD1/1.flac': FLAC_PATH, 'cover.jpg': COVER_PATH }),
    );

    expect(await listStoredPaths(app, ['artwork'])).toHaveLength(1);
  });

  test('an album’s cover is written once', async () => {
    const writeFile = jest.spyOn(app.services.fileStorage, 'writeFile');

    await runImport(
      app,
      createMusicDirectory({ 'a.mp3': MP3_PATH, 'b.flac': FLAC_PATH, 'cover.jpg': COVER_PATH }),
    );

    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  test('tracks with the same cover share one stored image', async () => {
    const embeddedPath = getFixturePath('metadata/embedded-cover.flac');

    await runImport(
      app,
      createMusicDirectory({ 'a.mp3': MP3_PATH, 'b.flac': embeddedPath, 'cover.jpg': COVER_PATH }),
    );

    expect(await listStoredPaths(app, ['artwork', 'staging'])).toHaveLength(1);
  });
});

describe('failures', () => {
  test('the files after a failure are still imported', async () => {
    const report = await runImport(app, selectFiles(EMPTY_PATH, MP3_PATH));

    expect(report).toMatchObject({ importedCount: 1, failures: [{ reason: 'empty' }] });
  });

  test('a file that is not audio leaves no copy', async () => {
    await runImport(app, selectFiles(getLibraryCasePath('Loose/web page.mp3')));

    expect(await listStoredPaths(app)).toEqual([]);
  });

  test('a file over 2 GB is refused', async () => {
    const selection = selectFiles(MP3_PATH);
    selection.files[0].byteCount = 2_000_000_001;

    expect(getFailureReasons(await runImport(app, selection))).toEqual(['tooLarge']);
  });

  test('a file that does not fit is refused before it is copied', async () => {
    app.services.fileStorage.getFreeByteCount = async () => 1000;
    const copyFile = jest.spyOn(app.services.fileStorage, 'copyFile');

    const report = await runImport(app, selectFiles(MP3_PATH));

    expect(getFailureReasons(report)).toEqual(['noSpace']);
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('a copy that fails part-way leaves no partial file', async () => {
    const { fileStorage } = app.services;
    fileStorage.copyFile = async (_sourceUri, path) => {
      await fileStorage.writeFile(path, new Uint8Array(100));
      throw new Error('ENOSPC');
    };

    await runImport(app, selectFiles(MP3_PATH));

    expect(await listStoredPaths(app)).toEqual([]);
  });

  test('a failed transaction leaves no file', async () => {
    await app.services.database.executeScript(
      `CREATE TRIGGER failInsert BEFORE INSERT ON collections BEGIN SELECT raise(ROLLBACK, 'disk is full'); END`,
    );

    const report = await runImport(app, selectFiles(MP3_PATH));

    expect(getFailureReasons(report)).toEqual(['notSaved']);
    expect(await listStoredPaths(app)).toEqual([]);
    expect(takeLoggedErrors(app)).toMatchObject([{ message: 'disk is full' }]);
  });

  test('the files of a killed import are deleted at the next launch', async () => {
    const { database, fileStorage } = app.services;
    await fileStorage.writeFile('staging/partial', new Uint8Array(1));
    await addOrphanCandidates(database, ['tracks/uncommitted.mp3']);
    await fileStorage.writeFile('tracks/uncommitted.mp3', new Uint8Array(1));

    expect(await listStoredPaths(await relaunchTestApp(app))).toEqual([]);
  });
});

test('a cancelled import leaves exactly the files of its imported tracks', async () => {
  app.importStore.subscribe((state) => state.currentFileName === 'a.mp3' && state.cancelImport());

  await runImport(app, selectFiles(MP3_PATH, FLAC_PATH));

  const [track] = await selectLibraryTracks(app);
  expect(await listStoredPaths(app)).toEqual([track.uri]);
});

test('a second selection joins the running import', async () => {
  const [, report] = await Promise.all([
    runImport(app, selectFiles(MP3_PATH)),
    runImport(app, selectFiles(FLAC_PATH)),
  ]);

  expect(report).toMatchObject({ status: 'done', totalCount: 2, importedCount: 2 });
});

test('a picked file is not altered', async () => {
  const path = join(createTemporaryDirectory(), 'a.mp3');
  writeFileSync(path, readFileSync(MP3_PATH));

  await runImport(app, selectFiles(path));

  expect(readFileSync(path)).toEqual(readFileSync(MP3_PATH));
});
