import { screen, within } from '@testing-library/react-native';

import { getLibraryCasePath, TAGGED_FILES } from '@test/support/fixtures';
import { selectDirectory, selectFiles } from '@test/support/import';
import { seedTracks } from '@test/support/library';
import { pressButton, renderApp } from '@test/support/render-app';
import { writeFiles } from '@test/support/sidecars';
import { launchTestApp } from '@test/support/test-app';

async function renderLibraryWithSelection(selection, tracks = []) {
  const app = await launchTestApp();
  await seedTracks(app, tracks);
  app.services.filePicker.selection = selection;
  await renderApp(app);
  return app;
}

/** Starts an import that waits at its first file until the returned function is called. */
async function startBlockedImport() {
  const selection = selectFiles(...TAGGED_FILES.map(({ path }) => path));
  const app = await renderLibraryWithSelection(selection, ['A']);
  let unblockImport;
  const freeByteCount = new Promise((resolve) => (unblockImport = () => resolve(1e12)));
  app.services.fileStorage.getFreeByteCount = () => freeByteCount;
  await pressButton('Import');
  await pressButton('Import files');
  return unblockImport;
}

test('acceptance check 1: a fresh install shows "No music yet" with its two buttons', async () => {
  await renderApp(await launchTestApp());

  expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import files' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect cloud' })).toBeOnTheScreen();
});

test('acceptance check 2: imported files appear under Folders with their tags', async () => {
  await renderLibraryWithSelection(selectFiles(...TAGGED_FILES.map(({ path }) => path)));

  await pressButton('Import files');
  await pressButton('Done');
  await pressButton('Imported');

  for (const { title, artist } of TAGGED_FILES) {
    const row = await screen.findByRole('button', { name: title });
    expect(within(row).getByText(artist)).toBeOnTheScreen();
  }
});

test('the report counts each outcome', async () => {
  await renderLibraryWithSelection(selectDirectory(getLibraryCasePath('')), ['A']);

  await pressButton('Import');
  await pressButton('Import folder');

  expect(await screen.findByLabelText('20 imported')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 failed')).toBeOnTheScreen();
});

test('the report gives the reason for a failure', async () => {
  await renderLibraryWithSelection(selectFiles(getLibraryCasePath('Loose/empty.mp3')));

  await pressButton('Import files');

  expect(await screen.findByText('The file is empty')).toBeOnTheScreen();
});

test('a folder without audio says that no music was found', async () => {
  await renderLibraryWithSelection({ kind: 'directory', files: [] }, ['A']);

  await pressButton('Import');
  await pressButton('Import folder');

  expect(await screen.findByText('No music found')).toBeOnTheScreen();
});

test('a hidden import shows its progress in the Library header', async () => {
  await startBlockedImport();

  await pressButton('Hide');

  expect(await screen.findByRole('button', { name: 'Importing 0%' })).toBeOnTheScreen();
});

test('"Cancel import" stops after the current file', async () => {
  const unblockImport = await startBlockedImport();

  await pressButton('Cancel import');
  unblockImport();

  expect(await screen.findByText('Import cancelled')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 imported')).toBeOnTheScreen();
});

test('the report says why a CUE sheet was not used', async () => {
  const directory = writeFiles({ 'disc.cue': '' });
  await renderLibraryWithSelection(selectDirectory(directory));

  await pressButton('Import files');

  expect(
    await screen.findByText('CUE sheet not used. It lists no audio tracks.'),
  ).toBeOnTheScreen();
});
