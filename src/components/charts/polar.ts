import { pointRadial } from 'd3-shape';

/** The point `radius` from the origin, `turn` of a full circle clockwise from the top. */
export function getPolarPoint(turn: number, radius: number): { x: number; y: number } {
  const [x, y] = pointRadial(2 * Math.PI * turn, radius);
  return { x, y };
}

/** An SVG view box of `size` with the origin at its centre. */
export function getCenteredViewBox(size: number): string {
  return `${-size / 2} ${-size / 2} ${size} ${size}`;
}
