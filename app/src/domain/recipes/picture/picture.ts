import { ARRANGED_SHAPES } from './arrangedShapes';
import { FOOD_COLORS, type FoodColor, type Shade } from './foodColors';
import { createEllipsePath, type FoodShape, type Position } from './foodShape';
import { SCATTERED_SHAPES } from './scatteredShapes';

export const PICTURE_VIEW_BOX = '-100 -100 200 200';

const SCATTER_RADIUS = 60;
const GOLDEN_ANGLE_DEGREES = 137.5;
/** Turns each layer's spiral, so that its pieces fall between those of the layer below. */
const LAYER_OFFSET_DEGREES = 67;
const PIECE_ROTATION_DEGREES = 101;

const FOOD_SHAPES = { ...SCATTERED_SHAPES, ...ARRANGED_SHAPES };

type FoodShapeName = keyof typeof FOOD_SHAPES;
type Layer = `${FoodColor} ${FoodShapeName}`;

/** A dish seen from above. */
export interface Picture {
  /** The color of the soup or sauce that fills a bowl. Without it, the food is on a plate. */
  bowlColor?: FoodColor;
  /** From bottom to top. */
  layers: Layer[];
}

/** The attributes of an SVG path with round caps and joins. */
export interface PicturePath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

function createDisc(radius: number, fill: string, offsetY = 0): PicturePath {
  return { d: createEllipsePath(0, offsetY, radius), fill };
}

function drawDish(bowlColor: FoodColor | undefined): PicturePath[] {
  const rim = [createDisc(97, '#D3DBD6', 1.5), createDisc(95, '#FFFFFF')];
  if (bowlColor === undefined) return [...rim, createDisc(79, '#EAF1ED')];
  const { base, dark } = FOOD_COLORS[bowlColor];
  return [...rim, createDisc(86, '#DCE9E3'), createDisc(79, dark), createDisc(76, base, 1.5)];
}

/** Spreads `pieceCount` positions evenly over the dish, on a sunflower spiral. */
function scatterPieces(pieceCount: number, layerIndex: number): Position[] {
  return Array.from({ length: pieceCount }, (_, index) => {
    const degrees = index * GOLDEN_ANGLE_DEGREES + layerIndex * LAYER_OFFSET_DEGREES;
    const radians = (degrees * Math.PI) / 180;
    const radius = SCATTER_RADIUS * Math.sqrt((index + 0.8) / pieceCount);
    return [
      Math.round(radius * Math.cos(radians)),
      Math.round(radius * Math.sin(radians)),
      (index * PIECE_ROTATION_DEGREES) % 360,
    ];
  });
}

function drawLayer(layer: Layer, layerIndex: number): PicturePath[] {
  const [colorName, shapeName] = layer.split(' ') as [FoodColor, FoodShapeName];
  const { parts, placement }: FoodShape = FOOD_SHAPES[shapeName];
  const positions =
    typeof placement === 'number' ? scatterPieces(placement, layerIndex) : placement;

  return positions.flatMap(([x, y, angle]) =>
    parts.map(([d, color, strokeWidth]) => {
      const paint = color.startsWith('#') ? color : FOOD_COLORS[colorName][color as Shade];
      const transform = `translate(${x} ${y}) rotate(${angle})`;
      if (strokeWidth === undefined) return { d, transform, fill: paint };
      // The stroke of a closed path only rounds its corners, so the path is filled too.
      const isClosed = d.endsWith('Z');
      return { d, transform, fill: isClosed ? paint : 'none', stroke: paint, strokeWidth };
    }),
  );
}

/** The paths of `picture` in painting order, for the app and for print. */
export function drawPicture({ bowlColor, layers }: Picture): PicturePath[] {
  return [...drawDish(bowlColor), ...layers.flatMap(drawLayer)];
}
