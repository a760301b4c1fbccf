import type { ReactElement } from 'react';

export const DRAWING_WIDTH = 120;
export const DRAWING_HEIGHT = 80;

export interface DrawingProps {
  color: string;
  /** The color of highlights, and of the shapes under translucent ones. */
  paperColor: string;
}

/** SVG elements within DRAWING_WIDTH by DRAWING_HEIGHT. Strokes default to round caps and joins. */
export type Drawing = (props: DrawingProps) => ReactElement;
