import { getFixturePath } from './fixtures';

export const FIXED_BAND_PROFILE_PATH = getFixturePath('equalizer/Acme HP 1 FixedBandEQ.txt');
export const PARAMETRIC_PROFILE_PATH = getFixturePath('equalizer/Acme HP 1 ParametricEQ.txt');
export const PROFILE_BANDS = [5.8, 2.3, -1.6, -2.9, 0.4, 1.1, -0.7, 3.5, -4.2, -10.6];
