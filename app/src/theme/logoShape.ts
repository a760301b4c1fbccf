/** One heart-shaped lobe of the sorrel leaf. Its tip is near the origin, in a box from -50 to 50. */
export const LOBE_PATH =
  'M0 -2.5C-7 -9 -23 -19 -23 -33C-23 -41.5 -17.5 -47 -10.5 -47C-5.5 -47 -2 -44.5 0 -41C2 -44.5 5.5 -47 10.5 -47C17.5 -47 23 -41.5 23 -33C23 -19 7 -9 0 -2.5Z';

export const LOBE_ANGLES = [0, 120, 240];

/** Centers the three lobes, which extend further up than down. */
export const LOGO_VIEW_BOX = '-50 -54 100 100';
