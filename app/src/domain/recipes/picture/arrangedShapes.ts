import { createEllipsePart, createEllipsePath, type FoodShape, type Position } from './foodShape';

const CENTER: Position[] = [[0, 0, -24]];

/** Larger items, each at fixed positions. */
export const ARRANGED_SHAPES = {
  cutlet: {
    placement: [
      [-6, -22, -14],
      [8, 24, 166],
    ],
    parts: [
      [
        'M-38 2C-38 -22 -4 -24 16 -15C28 -10 40 -4 38 5C34 18 6 20 -12 21C-28 22 -38 16 -38 2Z',
        'dark',
      ],
      [
        'M-35 0C-35 -20 -4 -22 15 -13C27 -8 37 -4 35 3C31 14 6 16 -12 17C-26 18 -35 13 -35 0Z',
        'base',
      ],
      ['M-24 8L-14 -11M-8 10L2 -10M8 9L16 -6', 'dark', 3.5],
    ],
  },
  dollop: {
    placement: [[8, 6, 0]],
    parts: [
      ['M-17 4C-21 -14 0 -23 12 -14C26 -4 16 19 0 18C-9 18 -15 12 -17 4Z', 'base'],
      ['M-7 5C-10 -8 8 -11 9 0C9 5 2 7 1 2', 'dark', 2],
    ],
  },
  egg: {
    placement: [
      [-28, -20, 20],
      [31, -14, 100],
      [0, 33, 60],
    ],
    parts: [createEllipsePart('base', 22, 18), createEllipsePart('#F7B32B', 9.5)],
  },
  fillet: {
    placement: CENTER,
    parts: [
      ['M-36 -8L36 -12V14L-36 13Z', 'dark', 18],
      ['M-36 -11L36 -15V10L-36 9Z', 'base', 17],
      [
        'M-26 -14Q-18 -1 -26 12M-10 -15Q-2 -1 -10 12M6 -16Q14 -1 6 13M22 -17Q30 -1 22 13',
        'light',
        2.5,
      ],
    ],
  },
  grain: {
    placement: [
      [0, -27, 0],
      [27, 0, 90],
      [0, 27, 180],
      [-27, 0, 270],
    ],
    parts: [
      createEllipsePart('base', 40, 36),
      [
        'M-22 -14l5 -2M-4 -26l5 1M14 -20l3 4M-28 4l3 4M24 -4l4 -3M-6 -8l4 3M10 8l5 -1M-12 16l5 -2',
        'light',
        3,
      ],
      ['M-14 -24l3 3M6 -14l4 -3M-18 -2l4 2M20 14l3 3M0 4l-2 4', 'dark', 2.5],
    ],
  },
  noodle: {
    placement: [
      [-9, -9, 0],
      [12, -4, 130],
      [-2, 12, 250],
    ],
    parts: [
      [
        'M-50 0A50 50 0 1 1 20 46M-38 6A38 38 0 1 1 24 30M-24 10A26 26 0 1 1 18 18M-12 4A13 13 0 1 1 8 10',
        'dark',
        7,
      ],
      [
        'M-50 0A50 50 0 1 1 20 46M-38 6A38 38 0 1 1 24 30M-24 10A26 26 0 1 1 18 18M-12 4A13 13 0 1 1 8 10',
        'base',
        4.5,
      ],
    ],
  },
  pair: {
    placement: [
      [-29, -14, 20],
      [29, 14, 20],
    ],
    parts: [createEllipsePart('dark', 35, 50), createEllipsePart('base', 32, 47)],
  },
  pear: {
    placement: [
      [-26, -8, -14],
      [27, 8, 160],
    ],
    parts: [
      [
        'M0 -36C12 -36 11 -18 18 -6C32 18 16 34 0 34C-16 34 -32 18 -18 -6C-11 -18 -12 -36 0 -36Z',
        'base',
      ],
      [createEllipsePath(0, 12, 8, 10), 'dark'],
    ],
  },
  ridge: {
    placement: CENTER,
    parts: [
      [
        'M-40 -44q10 -7 20 0t20 0t20 0t20 0M-60 -22q10 -7 20 0t20 0t20 0t20 0t20 0t20 0M-60 0q10 -7 20 0t20 0t20 0t20 0t20 0t20 0M-60 22q10 -7 20 0t20 0t20 0t20 0t20 0t20 0M-40 44q10 -7 20 0t20 0t20 0t20 0',
        'light',
        6,
      ],
    ],
  },
  roll: {
    placement: [
      [-13, -29, -24],
      [0, 0, -24],
      [13, 29, -24],
    ],
    parts: [
      ['M-42 2H42', 'dark', 26],
      ['M-42 0H42', 'base', 24],
      ['M-16 -8Q-6 0 -14 8M12 -8Q22 0 14 8', '#D8432E', 7],
    ],
  },
  round: {
    placement: CENTER,
    parts: [createEllipsePart('dark', 68), createEllipsePart('base', 64)],
  },
  skewer: {
    placement: [
      [-8, -19, -24],
      [8, 19, -24],
    ],
    parts: [
      ['M-72 0H72', '#A97942', 3],
      ['M-42 0h.1M-14 0h.1M14 0h.1M42 0h.1', 'base', 27],
      ['M-47 5l10 -10M-19 5l10 -10M9 5l10 -10M37 5l10 -10', 'dark', 3],
    ],
  },
  stack: {
    placement: [
      [-14, 12, 0],
      [14, 6, 0],
      [0, -10, 0],
    ],
    parts: [createEllipsePart('light', 50), createEllipsePart('base', 44)],
  },
  swirl: {
    placement: CENTER,
    parts: [
      [
        'M2 2C14 -4 6 -20 -8 -15C-28 -8 -22 22 2 25C34 28 44 -14 20 -33C4 -45 -22 -42 -36 -26',
        'base',
        5,
      ],
    ],
  },
  toast: {
    placement: CENTER,
    parts: [
      ['M-36 -36H36V36H-36Z', 'dark', 34],
      ['M-36 -36H36V36H-36Z', 'light', 24],
    ],
  },
  trio: {
    placement: [
      [-27, -19, 0],
      [30, -15, 90],
      [-2, 32, 200],
    ],
    parts: [
      createEllipsePart('dark', 26),
      [createEllipsePath(-1, -1, 23), 'base'],
      ['M-12 -6l3 -3M4 -13l4 1M8 8l3 -3M-7 10h3', 'light', 3],
    ],
  },
} satisfies Record<string, FoodShape>;
