import { flushPromises } from '@test/fakeScheduler';
import { getLibraryCasePath } from '@test/support/fixtures';
import { selectDirectory, selectFiles } from '@test/support/import';
import { DISC_FILES, DISC_TITLES, selectAllTitles, writeFiles } from '@test/support/sidecars';
import { launchTestApp } from '@test/support/test-app';

const MP3_PATH = getLibraryCasePath('Equal tags/a.mp3');
const EMPTY_PATH = getLibraryCasePath('Loose/empty.mp3');

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

/** Acts as a computer that copies files to the app. Returns the names that may then be deleted. */
async function shareFiles({ files }) {
  const release = jest.fn();
  app.services.filePicker.sharedSelection = { kind: 'directory', files, release };
  app.services.appLifecycle.enterForeground();
  await flushPromises();
  return release.mock.lastCall?.[0].map(({ name }) => name);
}

test('only the files that are now in the library are released for deletion', async () => {
  expect(await shareFiles(selectFiles(MP3_PATH, EMPTY_PATH))).toEqual(['a.mp3']);
});

test('a file that failed is not reported again on each return to the app', async () => {
  await shareFiles(selectFiles(EMPTY_PATH));
  app.importStore.getState().clearReport();

  await shareFiles(selectFiles(EMPTY_PATH));

  expect(app.importStore.getState().status).toBe('idle');
});

test('only the sidecars that were used are released for deletion', async () => {
  const directory = writeFiles({ ...DISC_FILES, 'disc.lrc': 'Words', 'other.lrc': 'Words' });

  expect(await shareFiles(selectDirectory(directory))).toEqual([
    'disc.flac',
    'album.cue',
    'disc.lrc',
  ]);
});

test('a sheet that arrives before its image is used when the image arrives', async () => {
  const selection = selectDirectory(writeFiles(DISC_FILES));
  await shareFiles({
    ...selection,
    files: selection.files.filter(({ name }) => name === 'album.cue'),
  });

  await shareFiles(selection);

  expect(await selectAllTitles(app)).toEqual(DISC_TITLES);
});
