export const BAND_FREQUENCIES_HZ = [31, 62, 125, 250, 500, 1000, 2000, 4000, 8000, 16_000] as const;
export const BAND_Q = 1.4;
export const BASS_FREQUENCY_HZ = 100;
export const TREBLE_FREQUENCY_HZ = 8000;
