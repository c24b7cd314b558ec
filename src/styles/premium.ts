export const PREMIUM_BANNER_GRADIENT = {
  colors: ['#2E2150', '#6B2C4B', '#A6462F'],
  locations: [0, 0.55, 1],
  start: { x: 0, y: 0.5 },
  end: { x: 1, y: 0.5 },
} as const;

export const PREMIUM_SKY_GRADIENT = {
  colors: ['#171C45', '#43306B', '#93436C', '#E8735A'],
  locations: [0, 0.42, 0.76, 1],
} as const;

export const PREMIUM_SUN_COLORS = {
  top: '#FFF0C8',
  bottom: '#FFB057',
  tick: '#FFE3B8',
  pointer: '#6B2E40',
  star: '#FFFFFF',
} as const;

export const AVATAR_GRADIENT = ['#FFD08A', '#F9853F'] as const;
