import { INGREDIENTS } from '@content/recipes/ingredients';

import { ALLERGEN_LABELS, type Allergen, type Diet, type Ingredient } from './ingredient';
import type { Recipe } from './recipe';

type IngredientList = Pick<Recipe, 'ingredients'>;

export function listIngredients({ ingredients }: IngredientList): Ingredient[] {
  return ingredients.map(([ingredientId]) => INGREDIENTS[ingredientId]);
}

export function listAllergens(recipe: IngredientList): Allergen[] {
  const includedAllergens = new Set(
    listIngredients(recipe).flatMap(({ allergens = [] }) => allergens),
  );
  return (Object.keys(ALLERGEN_LABELS) as Allergen[]).filter((allergen) =>
    includedAllergens.has(allergen),
  );
}

/** The strictest diet that allows every ingredient. */
export function getDiet(recipe: IngredientList): Diet {
  const diets = listIngredients(recipe).map(({ diet }) => diet);
  if (diets.includes('omnivore')) return 'omnivore';
  return diets.includes('vegetarian') ? 'vegetarian' : 'vegan';
}
