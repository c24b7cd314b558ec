import { interpretReplayGain } from '@/domain/import/replay-gain-tags';
import { getReplayGainFactor } from '@/domain/playback/replay-gain';
import { NO_REPLAY_GAIN } from '@/domain/track';
import { createId3v2Tag } from '@test/support/ape';
import { DISC_IMAGE, importAsFiles, selectAllTracks } from '@test/support/sidecars';
import { launchTestApp } from '@test/support/test-app';

function getFactor(tags, mode) {
  return getReplayGainFactor({ ...NO_REPLAY_GAIN, ...tags }, mode);
}

describe('the gain', () => {
  test.each([
    [0.25, 0.5],
    [0.9, 1],
  ])('of +6 dB with peak %f gives an output peak of %f', (trackPeak, expectedPeak) => {
    expect(getFactor({ trackGainDb: 6, trackPeak }, 'track') * trackPeak).toBeCloseTo(expectedPeak);
  });

  test.each([
    ['off', 1],
    ['track', 0.1],
    ['album', 0.01],
  ])('in mode %s is %f', (mode, expectedFactor) => {
    expect(getFactor({ trackGainDb: -20, albumGainDb: -40 }, mode)).toBeCloseTo(expectedFactor, 5);
  });

  test('in Album mode is limited by the peak of the album', () => {
    expect(getFactor({ albumGainDb: 6, albumPeak: 0.8, trackPeak: 0.1 }, 'album')).toBe(1.25);
  });

  test('in Album mode falls back to the track gain', () => {
    expect(getFactor({ trackGainDb: -20 }, 'album')).toBeCloseTo(0.1);
  });

  test('in Track mode falls back to the album gain', () => {
    expect(getFactor({ albumGainDb: -20 }, 'track')).toBeCloseTo(0.1);
  });

  test('does not amplify a track whose peak is unknown', () => {
    expect(getFactor({ trackGainDb: 6 }, 'track')).toBe(1);
  });

  test('leaves an untagged track as it is', () => {
    expect(getFactor({}, 'album')).toBe(1);
  });
});

describe('the tags', () => {
  test.each([
    ['REPLAYGAIN_TRACK_GAIN', '+6.50 dB', { trackGainDb: 6.5 }],
    ['REPLAYGAIN_TRACK_GAIN', '-6,50dB', { trackGainDb: -6.5 }],
    ['REPLAYGAIN_ALBUM_GAIN', '0', { albumGainDb: 0 }],
    ['REPLAYGAIN_ALBUM_PEAK', '1.05', { albumPeak: 1.05 }],
    ['R128_TRACK_GAIN', '-2816', { trackGainDb: -6 }],
    ['REPLAYGAIN_TRACK_GAIN', 'loud', {}],
    ['REPLAYGAIN_TRACK_GAIN', '-24601 dB', {}],
    ['REPLAYGAIN_TRACK_PEAK', '0', {}],
    ['REPLAYGAIN_TRACK_PEAK', '32767', {}],
  ])('%s=%s gives %j', (tagName, value, expectedFields) => {
    const replayGain = interpretReplayGain((name) => (name === tagName ? value : undefined));

    expect(replayGain).toEqual({ ...NO_REPLAY_GAIN, ...expectedFields });
  });

  test('are imported from a lower-case TXXX frame', async () => {
    const app = await launchTestApp();
    const tag = createId3v2Tag({ TXXX: 'replaygain_track_gain\0-8.27 dB' });

    await importAsFiles(app, { 'song.flac': Buffer.concat([tag, DISC_IMAGE]) });

    expect(await selectAllTracks(app)).toMatchObject([{ trackGainDb: -8.27 }]);
  });
});
