import { listAllergens, listIngredients, getDiet } from '@/domain/recipes/dietaryInformation';
import { listDayRecipes } from '@/domain/recipes/mealPlan';
import { calculateNutrition, SERVING_LIMITS } from '@/domain/recipes/nutrition';
import { getChapter, getRecipe, listRecipes } from '@/domain/recipes/recipeQueries';

import { CHAPTERS } from './chapters';
import { INGREDIENTS } from './ingredients';
import { MEAL_PLAN } from './mealPlan';
import { USDA_NUTRIENTS } from './usdaNutrients';

const RECIPES = listRecipes();
const EXCLUDED_FOOD_PATTERN =
  /\b(wine|beer|ale|stout|cider(?! vinegar)|sherry|port|brandy|rum|whisky|vodka|liqueur|mirin|sake|extract|oyster|mussel|clam|scallop|prawn|shrimp|crab|lobster|grapefruit|pomelo|seville)s?\b/i;

describe('the collection', () => {
  test('has 100 recipes', () => {
    expect(RECIPES).toHaveLength(100);
  });

  test.each(['id', 'title', 'summary'] as const)('has no duplicate %s', (key) => {
    expect(new Set(RECIPES.map((recipe) => recipe[key])).size).toBe(RECIPES.length);
  });

  test('has no two recipes with the same set of ingredients', () => {
    const sets = RECIPES.map(({ ingredients }) =>
      ingredients
        .map(([id]) => id)
        .sort()
        .join(),
    );

    expect(new Set(sets).size).toBe(RECIPES.length);
  });

  test('uses every ingredient of the table', () => {
    const usedIds = RECIPES.flatMap(({ ingredients }) => ingredients.map(([id]) => id));

    expect(new Set(usedIds)).toEqual(new Set(Object.keys(INGREDIENTS)));
  });

  test('uses every USDA row', () => {
    const usedIds = Object.values(INGREDIENTS).map(({ usdaId }) => usdaId);

    expect(new Set(usedIds)).toEqual(new Set(Object.keys(USDA_NUTRIENTS)));
  });

  test.each(CHAPTERS)('represents the chapter $id by one of its own recipes', (chapter) => {
    expect(chapter.recipes).toContain(getRecipe(chapter.coverRecipeId));
  });
});

describe.each(RECIPES)('$id', (recipe) => {
  test.each(['saltGrams', 'saturatedFatGrams', 'addedSugarGrams'] as const)(
    'is within the serving limit on %s',
    (key) => {
      expect(calculateNutrition([recipe])[key]).toBeLessThanOrEqual(SERVING_LIMITS[key]);
    },
  );

  test('calls for no alcoholic drink, shellfish or grapefruit', () => {
    const names = listIngredients(recipe).map(({ name }) => name);

    expect([...names, ...recipe.steps].join(' ')).not.toMatch(EXCLUDED_FOOD_PATTERN);
  });

  test('lists each ingredient once', () => {
    expect(new Set(recipe.ingredients.map(([id]) => id)).size).toBe(recipe.ingredients.length);
  });
});

describe('safe cooking', () => {
  const poultryRecipes = RECIPES.filter((recipe) =>
    listIngredients(recipe).some(({ name }) => /chicken|turkey/i.test(name)),
  );
  const rawFishRecipes = RECIPES.filter((recipe) =>
    listIngredients(recipe).some(
      ({ name, allergens }) => allergens?.includes('fish') && !name.startsWith('Tinned'),
    ),
  );
  const eggRecipes = RECIPES.filter((recipe) => listAllergens(recipe).includes('egg'));

  test.each(poultryRecipes)('$id cooks poultry to 75°C', ({ steps }) => {
    expect(steps.join(' ')).toContain('75°C');
  });

  test.each(rawFishRecipes)('$id cooks fish until it is opaque', ({ steps }) => {
    expect(steps.join(' ')).toContain('opaque');
  });

  test.each(eggRecipes)('$id cooks eggs through', ({ steps }) => {
    expect(steps.join(' ')).toMatch(/\bset\b|firm in the middle|no liquid egg|steaming hot/);
  });
});

test.each(getChapter('plant-mains').recipes)('the plant-based main $id is vegetarian', (recipe) => {
  expect(getDiet(recipe)).not.toBe('omnivore');
});

describe('the meal plan', () => {
  test('runs from Monday to Sunday', () => {
    expect(MEAL_PLAN.map(({ weekday }) => weekday).join(' ')).toBe(
      'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
    );
  });

  test.each(MEAL_PLAN)('has at most 5 g of salt on $weekday', (day) => {
    expect(calculateNutrition(listDayRecipes(day)).saltGrams).toBeLessThanOrEqual(5);
  });

  test.each(MEAL_PLAN)('has at least 1500 kcal on $weekday', (day) => {
    expect(calculateNutrition(listDayRecipes(day)).kilocalories).toBeGreaterThanOrEqual(1500);
  });
});
