import { createEllipsePart, createEllipsePath, type FoodShape } from './foodShape';

/** Pieces that are scattered. The food area has a radius of 72. */
export const SCATTERED_SHAPES = {
  bean: {
    placement: 13,
    parts: [
      ['M-5 1Q0 -4 5 1', 'dark', 9],
      ['M-5 0Q0 -5 5 0', 'base', 7],
    ],
  },
  berry: {
    placement: 9,
    parts: [createEllipsePart('base', 8), [createEllipsePath(-2.5, -2.5, 2), 'light']],
  },
  crumb: {
    placement: 20,
    parts: [
      ['M-5 3L0 -4L6 2Z', 'dark', 9],
      ['M-5 1L0 -5L5 0Z', 'base', 8],
    ],
  },
  cube: {
    placement: 7,
    parts: [
      ['M-7 -6H8V9H-7Z', 'dark', 8],
      ['M-8 -8H6V6H-8Z', 'base', 8],
      ['M-6 -4L-3 -6M-4 2L3 -3', 'light', 2],
    ],
  },
  dice: {
    placement: 12,
    parts: [
      ['M-3 -3H3V3H-3Z', 'dark', 4],
      ['M-1 -1H1V1H-1Z', 'base', 6],
    ],
  },
  floret: {
    placement: 8,
    parts: [
      ['M0 0V13', 'light', 7],
      ['M-8 -1L0 -7L8 -1', 'dark', 17],
      ['M-8 -3h.1M0 -9h.1M8 -3h.1', 'base', 13],
    ],
  },
  half: {
    placement: 6,
    parts: [
      createEllipsePart('base', 11),
      createEllipsePart('light', 7.5),
      ['M-7 0H7M0 -7V7', 'base', 2.5],
    ],
  },
  herb: { placement: 11, parts: [['M0 0Q-7 -2 -6 -8Q0 -7 0 0Q2 -7 8 -6Q7 0 0 0Z', 'base']] },
  leaf: {
    placement: 8,
    parts: [
      ['M0 18C-17 9 -15 -10 0 -19C15 -10 17 9 0 18Z', 'base'],
      ['M0 16V-11M0 6L-6 -1M0 1L6 -6', 'light', 1.5],
    ],
  },
  mushroom: {
    placement: 7,
    parts: [
      ['M0 0V9', 'light', 9],
      ['M-14 3C-15 -16 15 -16 14 3Z', 'base'],
      ['M-12 3H12', 'dark', 3],
    ],
  },
  nut: {
    placement: 8,
    parts: [
      ['M0 -8C6 -3 6 7 0 7C-6 7 -6 -3 0 -8Z', 'dark'],
      ['M0 -6C4 -2 4 5 0 5C-4 5 -4 -2 0 -6Z', 'base'],
    ],
  },
  pea: {
    placement: 19,
    parts: [createEllipsePart('dark', 5.5), [createEllipsePath(-0.6, -0.6, 4.4), 'base']],
  },
  ring: {
    placement: 9,
    parts: [
      ['M0 -6A6 6 0 1 0 .1 -6', 'base', 3.5],
      ['M0 -3A3 3 0 1 0 .1 -3', 'light', 1.5],
    ],
  },
  seed: { placement: 20, parts: [createEllipsePart('base', 1.8, 3.2)] },
  slice: {
    placement: 7,
    parts: [
      createEllipsePart('dark', 15),
      createEllipsePart('light', 12.5),
      ['M-7 0H7M-4 -6L4 6M4 -6L-4 6', 'base', 2.5],
    ],
  },
  strip: {
    placement: 14,
    parts: [
      ['M-14 3Q0 -5 14 3', 'dark', 7],
      ['M-14 2Q0 -6 14 2', 'base', 5],
    ],
  },
  wedge: {
    placement: 6,
    parts: [
      ['M-18 -4A18 16 0 0 0 18 -4Z', 'base'],
      ['M-14 -4A14 11 0 0 0 14 -4Z', 'light'],
    ],
  },
} satisfies Record<string, FoodShape>;
