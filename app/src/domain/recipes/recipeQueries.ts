import { CHAPTERS } from '@content/recipes/chapters';
import { SAMPLE_RECIPE_ID } from '@content/recipes/guide';

import { getDiet, listIngredients } from './dietaryInformation';
import type { Chapter, Recipe } from './recipe';

/** In the guide's order. */
export function listRecipes(): Recipe[] {
  return CHAPTERS.flatMap(({ recipes }) => recipes);
}

export function getRecipe(recipeId: string): Recipe {
  const recipe = listRecipes().find(({ id }) => id === recipeId);
  if (!recipe) throw new Error(`No recipe has the id "${recipeId}"`);
  return recipe;
}

export function getChapter(chapterId: string): Chapter {
  const chapter = CHAPTERS.find(({ id }) => id === chapterId);
  if (!chapter) throw new Error(`No chapter has the id "${chapterId}"`);
  return chapter;
}

export function getChapterOfRecipe(recipe: Recipe): Chapter {
  const chapter = CHAPTERS.find(({ recipes }) => recipes.includes(recipe));
  if (!chapter) throw new Error(`No chapter contains the recipe "${recipe.id}"`);
  return chapter;
}

export function isRecipeLocked({ id }: Recipe, isPro: boolean): boolean {
  return !isPro && id !== SAMPLE_RECIPE_ID;
}

/** Lower-case words without accents. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

function hasEveryTerm(text: string, terms: string[]): boolean {
  const words = splitWords(text);
  // Without the plural ending, "lentils" also matches "lentil".
  return terms.every((term) => words.some((word) => word.startsWith(term.replace(/(..)s$/, '$1'))));
}

function getSearchableText(recipe: Recipe): string {
  const diet = getDiet(recipe);
  return [
    recipe.title,
    recipe.cuisine,
    getChapterOfRecipe(recipe).title,
    diet === 'vegan' ? 'vegan vegetarian' : diet,
    ...listIngredients(recipe).map(({ name }) => name),
  ].join(' ');
}

/** Matches titles first, then cuisines, chapters, diets and ingredients. A blank query matches all. */
export function searchRecipes(query: string): Recipe[] {
  const terms = splitWords(query);
  const recipes = listRecipes();
  if (terms.length === 0) return recipes;
  const titleMatches = recipes.filter(({ title }) => hasEveryTerm(title, terms));
  const matches = recipes.filter((recipe) => hasEveryTerm(getSearchableText(recipe), terms));
  return [...new Set([...titleMatches, ...matches])];
}
