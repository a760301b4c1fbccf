import { MEAL_PLAN } from '@content/recipes/mealPlan';
import { getISODay } from 'date-fns/getISODay';

import { toInstant, type LocalDate } from '../dates/localDate';
import { calculateNutrition } from './nutrition';
import type { MealPlanDay, Recipe } from './recipe';
import { getRecipe } from './recipeQueries';
import type { LabelledValue } from './recipeText';

/** The plan starts on Monday and repeats every week. */
export function getMealPlanDay(date: LocalDate): MealPlanDay {
  const day = MEAL_PLAN[getISODay(toInstant(date, '12:00')) - 1];
  if (!day) throw new Error(`MEAL_PLAN has no day for ${date}`);
  return day;
}

export function listDayRecipes({ meals }: MealPlanDay): Recipe[] {
  return meals.flatMap(({ recipeIds }) => recipeIds.map(getRecipe));
}

export function listDayTotals(day: MealPlanDay): LabelledValue[] {
  const { kilocalories, proteinGrams, saltGrams } = calculateNutrition(listDayRecipes(day));
  return [
    { label: 'Calories', value: String(Math.round(kilocalories)) },
    { label: 'Protein', value: `${Math.round(proteinGrams)} g` },
    { label: 'Salt', value: `${saltGrams.toFixed(1)} g` },
  ];
}
