/** Diagonal gradients for tiles that have no artwork. White text is legible on each. */
export const TILE_GRADIENTS = {
  orange: ['#D2602A', '#7C2438'],
  teal: ['#1B8C88', '#123F58'],
  violet: ['#7B58D0', '#33236E'],
  rose: ['#CC4672', '#661F52'],
  blue: ['#3874D2', '#1B2B6B'],
  green: ['#55893C', '#1A4638'],
} as const;

export const COLLECTION_HEADER_SCRIM = {
  colors: ['#0C0E1466', '#0C0E1400', '#1C0C2400', '#1C0C24BF', '#0C0E14'],
  locations: [0, 0.24, 0.38, 0.62, 0.88],
} as const;

export const PLAYER_SCRIM = {
  colors: ['#1E0420A8', '#1E0420A3', '#0C0A16DB'],
  locations: [0, 0.45, 1],
} as const;

export const RADIO_SCRIM = {
  colors: ['#0C0E1480', '#0C0E1494', '#0C0A16DB'],
  locations: [0, 0.45, 1],
} as const;

export const LIVE_LINE_GRADIENT = {
  colors: ['#FFFFFF00', '#FFFFFF4D'],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
} as const;

export const SUN_COLORS = {
  top: '#FFD98F',
  middle: '#FFA64D',
  bottom: '#F2663F',
  glow: '#FF9A4A',
  reflection: '#F9853F',
} as const;
