/** The colors of food in pictures, which are the same in both themes and in print. */
export const FOOD_COLORS = {
  white: { base: '#FFFDF6', dark: '#E2D9C3', light: '#FFFFFF' },
  cream: { base: '#F5E6C4', dark: '#D9C194', light: '#FFF7E4' },
  sand: { base: '#EBCD8F', dark: '#CDA862', light: '#F7E5BA' },
  tan: { base: '#CFA068', dark: '#A97942', light: '#E8C795' },
  gold: { base: '#E3A63E', dark: '#B87524', light: '#F4CD7C' },
  yellow: { base: '#F7CB45', dark: '#DBA422', light: '#FDE694' },
  orange: { base: '#F08A2E', dark: '#CE6717', light: '#FAB86F' },
  salmon: { base: '#F59576', dark: '#DB6F4F', light: '#FDD0BC' },
  coral: { base: '#EE6F4B', dark: '#CE4E2D', light: '#F9A98C' },
  red: { base: '#D8432E', dark: '#AB2D1D', light: '#F28B6F' },
  pink: { base: '#E2476F', dark: '#B72A51', light: '#F9B7C6' },
  beet: { base: '#962447', dark: '#6D1632', light: '#C9587C' },
  purple: { base: '#7F3F86', dark: '#582860', light: '#C69BCB' },
  blue: { base: '#434A8C', dark: '#2B3063', light: '#8890CC' },
  lime: { base: '#A3CB5B', dark: '#6FA03A', light: '#DCEDB2' },
  green: { base: '#3F8F44', dark: '#2A6B32', light: '#7CBD6E' },
  brown: { base: '#96602F', dark: '#6C411C', light: '#C08D56' },
  cocoa: { base: '#583422', dark: '#3B2014', light: '#86583D' },
  black: { base: '#37292C', dark: '#1F1618', light: '#6B585C' },
};

export type FoodColor = keyof typeof FOOD_COLORS;

export type Shade = keyof (typeof FOOD_COLORS)[FoodColor];
