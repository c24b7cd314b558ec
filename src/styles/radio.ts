import { TILE_GRADIENTS } from './gradients';

export type TileGradient = readonly [string, string];

/** Station and tag tiles look the same in both themes. */
export const RADIO_TILE_COLORS = {
  text: '#FFFFFF',
  disc: '#0000001F',
  discOutline: '#FFFFFF2E',
  minorTick: '#FFFFFF59',
  majorTick: '#FFFFFFB3',
  pointer: '#FFB057',
  pattern: '#FFFFFF4D',
  /** Most logos with transparency are drawn for a white page. */
  logoBackground: '#FFFFFF',
} as const;

const GRADIENTS: TileGradient[] = Object.values(TILE_GRADIENTS);

/** A name always gets the same gradient. */
export function getStationGradient({ name }: { name: string }): TileGradient {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return GRADIENTS[checksum % GRADIENTS.length] ?? TILE_GRADIENTS.orange;
}
