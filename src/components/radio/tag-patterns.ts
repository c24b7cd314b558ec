import range from 'lodash/range';

export const TAG_PATTERN_VIEW_BOX = '0 0 110 72';

function repeatPath(offsets: number[], getPath: (offset: number) => string): string {
  return offsets.map(getPath).join('');
}

function getCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius},${y}a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`;
}

/** SVG line drawings for the tag tiles. Each leaves the bottom left corner clear for the label. */
export const TAG_PATTERNS = {
  rings: repeatPath(range(10, 47, 7), (radius) => getCirclePath(94, 12, radius)),
  waves: repeatPath(range(6, 35, 7), (y) => `M0,${y}q18,-11 37,-2t37,1t36,-2`),
  strings: repeatPath(range(0, 43, 7), (offset) => `M${58 + offset},0v${10 + offset * 0.75}`),
  peaks: repeatPath(range(4, 33, 7), (y) => `M48,${y + 20}l26,-20l36,28`),
  arches: repeatPath(
    range(6, 35, 7),
    (radius) => `M${82 - radius},42a${radius},${radius} 0 0 1 ${2 * radius},0`,
  ),
  lines: repeatPath(range(0, 29, 7), (offset) => `M${44 + offset * 1.5},${10 + offset}H110`),
};
