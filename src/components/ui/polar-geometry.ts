export interface Point {
  x: number;
  y: number;
}

/** `degrees` runs clockwise from 12 o'clock. */
export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

/** Returns the SVG path of a radial line. */
export function getTickPath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  degrees: number,
): string {
  const start = getPolarPoint(center, innerRadius, degrees);
  const end = getPolarPoint(center, outerRadius, degrees);
  return `M${start.x},${start.y}L${end.x},${end.y}`;
}

/** Returns the SVG path of a clockwise arc. `endDegrees` must not be less than `startDegrees`. */
export function getArcPath(
  center: Point,
  radius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const start = getPolarPoint(center, radius, startDegrees);
  const end = getPolarPoint(center, radius, endDegrees);
  const largeArcFlag = endDegrees - startDegrees > 180 ? 1 : 0;
  return `M${start.x},${start.y}A${radius},${radius} 0 ${largeArcFlag} 1 ${end.x},${end.y}`;
}
