import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

import type { BundledFileName } from './bundledFiles';

/** Metro's asset module of each bundled file. */
export const BUNDLED_ASSETS: Record<BundledFileName, number> = {
  regularFont: Figtree_400Regular,
  boldFont: Figtree_700Bold,
  recipeGuide: require('../../assets/recipe-guide.pdf'),
};
