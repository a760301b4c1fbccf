import type { UsdaId } from '@content/recipes/usdaNutrients';

/** In display order. */
export const ALLERGEN_LABELS = {
  gluten: 'gluten',
  milk: 'milk',
  egg: 'egg',
  fish: 'fish',
  peanuts: 'peanuts',
  nuts: 'tree nuts',
  sesame: 'sesame',
  soya: 'soya',
  celery: 'celery',
  mustard: 'mustard',
  sulphites: 'sulphites',
};

export type Allergen = keyof typeof ALLERGEN_LABELS;

export type Diet = 'vegan' | 'vegetarian' | 'omnivore';

export interface Ingredient {
  name: string;
  usdaId: UsdaId;
  allergens?: Allergen[];
  /** The strictest diet that allows it. Defaults to vegan. */
  diet?: Diet;
  /** Shown in millilitres, at 1 g per ml. */
  isMeasuredByVolume?: boolean;
  /** Its whole weight counts as added sugar. */
  isAddedSugar?: boolean;
}
