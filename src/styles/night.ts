import { DARK_THEME, type Theme } from './colors';

export const STAR_COLOR = '#FFFFFF';

export const SLEEP_DIAL_COLORS = {
  arcStart: '#B8487A',
  arcMiddle: '#F2704F',
  arcEnd: '#FFB057',
  skyTop: '#11142A',
  skyMiddle: '#261B3D',
  skyBottom: '#6B2E40',
  sunTop: '#FFD596',
  sunBottom: '#FF7A3D',
  glow: '#FFA04D',
  sea: '#0F0F1C',
  reflection: '#FF9447',
  thumb: '#FFF6E6',
} as const;

export const DAWN_SKY = {
  colors: ['#171C45', '#43306B', '#93436C', '#E8735A', '#FFB56B'],
  locations: [0, 0.34, 0.6, 0.84, 1],
} as const;

export const DAWN_SEA = {
  colors: ['#58294A', '#21162F', '#0C0E14'],
  locations: [0, 0.4, 1],
} as const;

export const DAWN_COLORS = {
  sunTop: '#FFFAE6',
  sunBottom: '#FFD487',
  glow: '#FFD9A0',
  ray: '#FFF1D6',
  reflection: '#FFB873',
} as const;

/** Dim amber on black, for a dark room. */
export const BEDSIDE_THEME: Theme = {
  isDark: true,
  colors: {
    ...DARK_THEME.colors,
    screenBackground: '#030304',
    primaryText: '#C98B47',
    secondaryText: '#A27A4E',
    tertiaryText: '#A27A4E',
    inactiveTick: '#3D2B18',
    controlBackground: '#C98B471A',
    border: '#C98B4726',
  },
};
