import type { IngredientId } from '@content/recipes/ingredients';

import type { Picture } from './picture/picture';

/** `grams` is the edible weight: peeled, stoned or drained. `note` gives a measure or preparation. */
export type IngredientLine = [ingredientId: IngredientId, grams: number, note?: string];

export interface Recipe {
  id: string;
  title: string;
  summary: string;
  cuisine: string;
  servingCount: number;
  preparationMinutes: number;
  cookingMinutes: number;
  /** Unattended time: chilling, marinating or resting. */
  waitingMinutes?: number;
  ingredients: IngredientLine[];
  steps: string[];
  picture: Picture;
}

type ChapterTone = 'accent' | 'success' | 'blue' | 'orange' | 'violet' | 'brown' | 'pink';

export interface Chapter {
  id: string;
  title: string;
  introduction: string;
  tone: ChapterTone;
  /** The recipe whose picture represents the chapter. */
  coverRecipeId: string;
  recipes: Recipe[];
}

export interface MealPlanDay {
  weekday: string;
  /** A meal is one serving of each of its recipes, the main dish first. */
  meals: { label: string; recipeIds: [string, ...string[]] }[];
}
