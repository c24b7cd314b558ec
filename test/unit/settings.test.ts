import { launchTestApp, relaunchTestApp } from '@test/support/test-app';

test('settings survive a restart', async () => {
  const app = await launchTestApp();
  app.settingsStore.getState().updateSettings({ crossfadeSec: 4 });

  expect((await relaunchTestApp(app)).settingsStore.getState().crossfadeSec).toBe(4);
});
