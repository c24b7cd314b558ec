import { getToastMessage, launchTestApp, relaunchTestApp } from '@test/support/test-app';

function launchWithStoredSettings(text) {
  return launchTestApp({
    prepareServices: ({ keyValueStorage }) => keyValueStorage.setItem('settings', text),
  });
}

test('settings survive a restart', async () => {
  const app = await launchTestApp();
  app.settingsStore.getState().updateSettings({ crossfadeSec: 4 });

  expect((await relaunchTestApp(app)).settingsStore.getState().crossfadeSec).toBe(4);
});

test.each(['{"vers', '{"version":1,"state":{"crossfadeSec":99}}'])(
  'the stored value %s is reported',
  async (text) => {
    const app = await launchWithStoredSettings(text);

    expect(getToastMessage(app)).toBe('Your settings couldn’t be read, so the defaults are back.');
  },
);

test('an unreadable value is kept for recovery', async () => {
  const app = await launchWithStoredSettings('{"vers');

  expect(await app.services.keyValueStorage.getItem('settings.unreadable')).toBe('{"vers');
});
