import { createCloudMetadata } from '@/domain/cloud/cloud-metadata';
import { describeJob } from '@/domain/cloud/transfer-job';
import { selectCloudTrackIds } from '@/services/cloud/cloud-repository';
import { createTrack } from '@test/support/create-track';
import { seedTracks } from '@test/support/library';
import { launchTestApp } from '@test/support/test-app';

test.each([
  [{ state: 'queued', progress: 0, error: null }, 'Queued · 41 MB'],
  [{ state: 'uploading', progress: 0.63, error: null }, 'Uploading · 26 of 41 MB'],
  [{ state: 'downloading', progress: 0.01, error: null }, 'Downloading · 410 kB of 41 MB'],
  [{ state: 'failed', progress: 0, error: 'network' }, 'Failed · Connection lost'],
])('the job %j reads "%s"', (job, expectedText) => {
  expect(describeJob(job, 41_000_000)).toBe(expectedText);
});

test('a tag over 1,000 characters is cut between characters', () => {
  const track = createTrack({ id: 'A', title: `${'a'.repeat(999)}🎵` });

  expect(createCloudMetadata(track, [track], null).tags.title).toBe('a'.repeat(999));
});

test('an album of local and cloud tracks is listed in track order', async () => {
  const app = await launchTestApp();
  const fields = { album: 'Umbra Hours', ownerId: 'paula' };
  await seedTracks(app, [
    { ...fields, title: 'C', trackNumber: 1 },
    { ...fields, title: 'A', trackNumber: 2, source: 'cloud' },
    { ...fields, title: 'B', trackNumber: 3 },
  ]);

  expect(await selectCloudTrackIds(app.services.database, 'paula', 'album')).toEqual([
    'C',
    'A',
    'B',
  ]);
});
