import type { Shade } from './foodColors';

/** A filled path, or a stroked one if it has `strokeWidth`. The color is a shade or a hex value. */
export type ShapePart = [path: string, color: Shade | `#${string}`, strokeWidth?: number];

export type Position = [x: number, y: number, angle: number];

export interface FoodShape {
  parts: ShapePart[];
  /** Fixed positions, or the number of pieces to scatter over the dish. */
  placement: Position[] | number;
}

/** The distance of a control point, as a fraction of the radius, that approximates a quarter circle. */
const BEZIER_CIRCLE_RATIO = 0.5523;

/** Uses four cubic curves. Chromium prints an arc as many short curves, which enlarges a PDF. */
export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const handleX = radiusX * BEZIER_CIRCLE_RATIO;
  const handleY = radiusY * BEZIER_CIRCLE_RATIO;
  const [left, right, top, bottom] = [x - radiusX, x + radiusX, y - radiusY, y + radiusY];
  const formatPoints = (...values: number[]): string =>
    values.map((value) => value.toFixed(1)).join(' ');
  return [
    `M${formatPoints(left, y)}`,
    `C${formatPoints(left, y - handleY, x - handleX, top, x, top)}`,
    `S${formatPoints(right, y - handleY, right, y)}`,
    `S${formatPoints(x + handleX, bottom, x, bottom)}`,
    `S${formatPoints(left, y + handleY, left, y)}Z`,
  ].join('');
}

export function createEllipsePart(
  color: ShapePart[1],
  radiusX: number,
  radiusY = radiusX,
): ShapePart {
  return [createEllipsePath(0, 0, radiusX, radiusY), color];
}
