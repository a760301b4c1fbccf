import { INGREDIENTS } from '@content/recipes/ingredients';
import { USDA_NUTRIENTS } from '@content/recipes/usdaNutrients';

import type { Ingredient } from './ingredient';
import type { IngredientLine, Recipe } from './recipe';

const SALT_GRAMS_PER_SODIUM_MILLIGRAM = 0.0025;

/** The guide's own limits for one serving. They are not a clinical guideline. */
export const SERVING_LIMITS = { saltGrams: 1.5, saturatedFatGrams: 5, addedSugarGrams: 7 };

export interface Nutrition {
  kilocalories: number;
  proteinGrams: number;
  /** Without fibre, as on UK labels. */
  carbohydrateGrams: number;
  fatGrams: number;
  saturatedFatGrams: number;
  fibreGrams: number;
  /** False if an ingredient has no fibre figure, which makes `fibreGrams` a lower bound. */
  isFibreComplete: boolean;
  addedSugarGrams: number;
  saltGrams: number;
}

type Portion = Pick<Recipe, 'ingredients' | 'servingCount'>;

function calculateLineNutrition([ingredientId, grams]: IngredientLine): Nutrition {
  const { usdaId, isAddedSugar }: Ingredient = INGREDIENTS[ingredientId];
  const [kilocalories, protein, fat, saturatedFat, carbohydrate, fibre, sodium] =
    USDA_NUTRIENTS[usdaId];
  const scale = grams / 100;
  return {
    kilocalories: kilocalories * scale,
    proteinGrams: protein * scale,
    carbohydrateGrams: (carbohydrate - (fibre ?? 0)) * scale,
    fatGrams: fat * scale,
    saturatedFatGrams: saturatedFat * scale,
    fibreGrams: (fibre ?? 0) * scale,
    isFibreComplete: fibre !== null,
    addedSugarGrams: isAddedSugar ? grams : 0,
    saltGrams: sodium * SALT_GRAMS_PER_SODIUM_MILLIGRAM * scale,
  };
}

/** The total of one serving of each of `recipes`. */
export function calculateNutrition(recipes: readonly Portion[]): Nutrition {
  const parts = recipes.flatMap(({ ingredients, servingCount }) =>
    ingredients.map(([id, grams]) => calculateLineNutrition([id, grams / servingCount])),
  );
  const sumNutrient = (key: Exclude<keyof Nutrition, 'isFibreComplete'>): number =>
    parts.reduce((sum, part) => sum + part[key], 0);
  return {
    kilocalories: sumNutrient('kilocalories'),
    proteinGrams: sumNutrient('proteinGrams'),
    carbohydrateGrams: sumNutrient('carbohydrateGrams'),
    fatGrams: sumNutrient('fatGrams'),
    saturatedFatGrams: sumNutrient('saturatedFatGrams'),
    fibreGrams: sumNutrient('fibreGrams'),
    isFibreComplete: parts.every((part) => part.isFibreComplete),
    addedSugarGrams: sumNutrient('addedSugarGrams'),
    saltGrams: sumNutrient('saltGrams'),
  };
}
