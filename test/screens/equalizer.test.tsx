import { fireEvent, screen } from '@testing-library/react-native';

import { createTrackInput } from '@/domain/queue/queue';
import { createPickedFile } from '@dev/node/list-picked-files';
import { launchWithDeviceItems } from '@test/support/device-library';
import { createGains, setGains } from '@test/support/equalizer';
import { FIXED_BAND_PROFILE_PATH, PARAMETRIC_PROFILE_PATH } from '@test/support/headphone-profiles';
import { seedTracks } from '@test/support/library';
import { advanceTime, startPlayback } from '@test/support/playback';
import {
  adjustControl,
  pressButton,
  pressTab,
  renderApp,
  renderRoutes,
} from '@test/support/render-app';
import { launchTestApp } from '@test/support/test-app';

const BYPASS_NOTE =
  'Device Library songs play through the system player, which skips the equalizer.';

async function renderEqualizer(app, url = '/equalizer') {
  renderRoutes(app, url);
  await screen.findByRole('heading', { name: 'Presets' });
  return app;
}

async function launchWithSavedPreset() {
  const app = await launchTestApp();
  setGains(app, createGains({ bands: [6, 5, 4, 2], bass: 6 }));
  app.equalizerStore.getState().savePreset('Car');
  return app;
}

/** A local track follows it in the queue. */
async function playDeviceTrack() {
  const app = await launchWithDeviceItems(['A']);
  await seedTracks(app, ['B']);
  await app.playerStore.getState().playQueue(createTrackInput(['device-A', 'B'], 'Music'));
  await advanceTime(app);
  return app;
}

async function submitName(name) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await screen.findByDisplayValue(name);
  await pressButton('Save');
}

async function importProfile(path) {
  const app = await renderEqualizer(await launchTestApp());
  app.services.singleFilePicker.file = createPickedFile(path, '');
  await pressButton('See all presets');
  await pressButton('Import headphone profile');
}

function findControl(name, valueText) {
  return screen.findByRole('adjustable', { name, value: { text: valueText } });
}

function findSelectedChip(name) {
  return screen.findByRole('tab', { name, selected: true });
}

test('acceptance check 7: a device-library track disables the equalizer with a note', async () => {
  await renderEqualizer(await playDeviceTrack());

  expect(screen.getByText(BYPASS_NOTE)).toBeOnTheScreen();
  expect(screen.getAllByRole('adjustable', { disabled: true })).toHaveLength(12);
  expect(screen.getByRole('tab', { name: 'Rock' })).toBeDisabled();
});

test('acceptance check 7: switching to a local track enables the equalizer', async () => {
  const app = await renderEqualizer(await playDeviceTrack());

  await app.playerStore.getState().skipToNext();

  expect(await screen.findAllByRole('adjustable', { disabled: false })).toHaveLength(12);
  expect(screen.queryByText(BYPASS_NOTE)).not.toBeOnTheScreen();
});

test('Now Playing opens the equalizer', async () => {
  await renderApp(await startPlayback());

  await pressButton(/^Open Now Playing/);
  await pressButton('Equalizer');

  expect(await findControl('31 Hz', '0 dB')).toBeOnTheScreen();
});

test('the Settings row opens the equalizer', async () => {
  await renderApp(await launchTestApp(), '/settings');

  await pressButton('Equalizer');

  expect(await findControl('31 Hz', '0 dB')).toBeOnTheScreen();
});

test.each([
  [true, /Car/],
  [false, /Off/],
])('when enabled is %s, the Settings row shows %s', async (enabled, expectedText) => {
  const app = await launchWithSavedPreset();
  app.equalizerStore.getState().setEnabled(enabled);

  await renderApp(app, '/settings');

  expect(screen.getByRole('button', { name: 'Equalizer' })).toHaveTextContent(expectedText);
});

test('"Output" is the sum of both attenuation stages', async () => {
  await renderEqualizer(await launchWithSavedPreset());

  expect(screen.getByText('Output −13.1 dB')).toBeOnTheScreen();
});

test('switching off removes the attenuation', async () => {
  await renderEqualizer(await launchWithSavedPreset());

  fireEvent.press(screen.getByRole('switch', { name: 'Equalizer on' }));

  expect(await screen.findByText('Output 0 dB')).toBeOnTheScreen();
});

test('a screen reader moves a control by 1 dB', async () => {
  await renderEqualizer(await launchTestApp());

  await adjustControl('Treble', 'decrement');

  expect(await findControl('Treble', '−1 dB')).toBeOnTheScreen();
});

test('moving a control selects Custom', async () => {
  await renderEqualizer(await launchTestApp());

  await adjustControl('1 kHz', 'increment');

  expect(await findSelectedChip('Custom')).toBeOnTheScreen();
});

test('a preset moves the controls', async () => {
  await renderEqualizer(await launchTestApp());

  await pressTab('Bass Boost');

  expect(await findControl('Bass', '+5 dB')).toBeOnTheScreen();
});

test('Reset returns every control to 0 dB', async () => {
  await renderEqualizer(await launchWithSavedPreset());

  await pressButton('Reset');
  await findSelectedChip('Flat');

  expect(screen.getAllByRole('adjustable', { value: { text: '0 dB' } })).toHaveLength(12);
});

test('a locked preset opens the premium sheet', async () => {
  await renderEqualizer(await launchTestApp());

  await pressTab('Vinyl, needs Premium');

  expect(await screen.findByText('More room for music')).toBeOnTheScreen();
});

test('premium unlocks a preset while the sheet is open', async () => {
  const app = await renderEqualizer(await launchTestApp());

  app.entitlementStore.setState({ premium: true });
  await pressTab('Vinyl');

  expect(await findSelectedChip('Vinyl')).toBeOnTheScreen();
});

test('a saved preset becomes the selected chip', async () => {
  await renderEqualizer(await launchTestApp());

  await pressButton('Save preset');
  await submitName('Kitchen');

  expect(await findSelectedChip('Kitchen')).toBeOnTheScreen();
});

test('a name that is taken shows an error beside the field', async () => {
  await renderEqualizer(await launchWithSavedPreset());

  await pressButton('Save preset');
  await submitName('car');

  expect(await screen.findByText('A preset with this name already exists.')).toBeOnTheScreen();
});

test('a long press on a saved preset leads to renaming it', async () => {
  await renderEqualizer(await launchWithSavedPreset());

  fireEvent(await findSelectedChip('Car'), 'longPress');
  await pressButton('Rename');
  await submitName('Van');

  expect(await findSelectedChip('Van')).toBeOnTheScreen();
});

test('the preset list selects a preset', async () => {
  await renderEqualizer(await launchTestApp(), '/presets');

  fireEvent.press(screen.getByRole('radio', { name: 'Jazz' }));

  expect(await screen.findByRole('radio', { name: 'Jazz', checked: true })).toBeOnTheScreen();
});

test('a deleted preset leaves the list', async () => {
  await renderEqualizer(await launchWithSavedPreset(), '/presets');

  await pressButton('More options for Car');
  await pressButton('Delete');
  await pressButton('Delete preset');
  await screen.findByRole('radio', { name: 'Flat' });

  expect(screen.queryByRole('radio', { name: 'Car' })).not.toBeOnTheScreen();
});

test('a link to a preset that does not exist opens the equalizer', async () => {
  await renderEqualizer(await launchTestApp(), '/rename-preset?presetId=missing');

  expect(await findControl('31 Hz', '0 dB')).toBeOnTheScreen();
});

test('an imported profile appears on the sliders', async () => {
  await importProfile(FIXED_BAND_PROFILE_PATH);

  expect(await findControl('31 Hz', '+5.8 dB')).toBeOnTheScreen();
});

test('a parametric profile shows why it was refused', async () => {
  await importProfile(PARAMETRIC_PROFILE_PATH);

  expect(await screen.findByText(/^This is a parametric profile/)).toBeOnTheScreen();
});
