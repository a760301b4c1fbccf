import { INGREDIENTS } from '@content/recipes/ingredients';

import { getDiet, listAllergens } from './dietaryInformation';
import { ALLERGEN_LABELS, type Diet, type Ingredient } from './ingredient';
import { calculateNutrition, type Nutrition } from './nutrition';
import type { IngredientLine, Recipe } from './recipe';

const TIME_STEP_MINUTES = 5;

const DIET_LABELS: Record<Diet, string | null> = {
  vegan: 'Vegan',
  vegetarian: 'Vegetarian',
  omnivore: null,
};

export interface LabelledValue {
  label: string;
  value: string;
}

/** Formats "45 min", "2 hr" or "1 hr 10 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** Rounded up. Includes the waiting time, so that an overnight recipe never looks quick. */
export function formatTotalTime(recipe: Recipe): string {
  const { preparationMinutes, cookingMinutes, waitingMinutes = 0 } = recipe;
  const totalMinutes = preparationMinutes + cookingMinutes + waitingMinutes;
  return formatDuration(Math.ceil(totalMinutes / TIME_STEP_MINUTES) * TIME_STEP_MINUTES);
}

/** Formats "25 min · 320 kcal". */
export function formatRecipeCaption(recipe: Recipe): string {
  const { kilocalories } = calculateNutrition([recipe]);
  return `${formatTotalTime(recipe)} · ${Math.round(kilocalories)}\u00a0kcal`;
}

/** The servings, then each stage that takes time. */
export function listRecipeFacts(recipe: Recipe): LabelledValue[] {
  const stages = [
    { label: 'Prep', minutes: recipe.preparationMinutes },
    { label: 'Cook', minutes: recipe.cookingMinutes },
    { label: 'Wait', minutes: recipe.waitingMinutes ?? 0 },
  ];
  return [
    { label: 'Serves', value: String(recipe.servingCount) },
    ...stages
      .filter(({ minutes }) => minutes > 0)
      .map(({ label, minutes }) => ({ label, value: formatDuration(minutes) })),
  ];
}

/** The cuisine, then the diet if it is vegan or vegetarian. */
export function listRecipeTags(recipe: Recipe): string[] {
  const dietLabel = DIET_LABELS[getDiet(recipe)];
  return dietLabel === null ? [recipe.cuisine] : [recipe.cuisine, dietLabel];
}

export function formatIngredientLine([ingredientId, grams, note]: IngredientLine): {
  amount: string;
  name: string;
  note?: string;
} {
  const { name, isMeasuredByVolume }: Ingredient = INGREDIENTS[ingredientId];
  return { amount: `${grams} ${isMeasuredByVolume ? 'ml' : 'g'}`, name, note };
}

export function formatAllergens(recipe: Pick<Recipe, 'ingredients'>): string {
  const labels = listAllergens(recipe).map((allergen) => ALLERGEN_LABELS[allergen]);
  if (labels.length === 0) return 'None of the 14 main allergens.';
  const lastLabel = labels.pop();
  return `Contains ${labels.length > 0 ? `${labels.join(', ')} and ` : ''}${lastLabel}.`;
}

export function listNutritionValues(nutrition: Nutrition): LabelledValue[] {
  const fibreSuffix = nutrition.isFibreComplete ? '' : '+';
  return [
    { label: 'Calories', value: String(Math.round(nutrition.kilocalories)) },
    { label: 'Protein', value: `${Math.round(nutrition.proteinGrams)} g` },
    { label: 'Carbs', value: `${Math.round(nutrition.carbohydrateGrams)} g` },
    { label: 'Fibre', value: `${Math.round(nutrition.fibreGrams)}${fibreSuffix} g` },
    { label: 'Fat', value: `${Math.round(nutrition.fatGrams)} g` },
    { label: 'Saturates', value: `${nutrition.saturatedFatGrams.toFixed(1)} g` },
    { label: 'Added sugar', value: `${nutrition.addedSugarGrams.toFixed(1)} g` },
    { label: 'Salt', value: `${nutrition.saltGrams.toFixed(1)} g` },
  ];
}
