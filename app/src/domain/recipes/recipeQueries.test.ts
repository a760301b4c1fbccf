import { SAMPLE_RECIPE_ID } from '@content/recipes/guide';

import { getRecipe, isRecipeLocked, listRecipes, searchRecipes } from './recipeQueries';

function searchIds(query: string): string[] {
  return searchRecipes(query).map(({ id }) => id);
}

test('only the sample is unlocked without Pro', () => {
  expect(listRecipes().filter((recipe) => !isRecipeLocked(recipe, false))).toEqual([
    getRecipe(SAMPLE_RECIPE_ID),
  ]);
});

test('no recipe is locked with Pro', () => {
  expect(listRecipes().filter((recipe) => isRecipeLocked(recipe, true))).toEqual([]);
});

describe('searchRecipes', () => {
  test('returns every recipe for a blank query', () => {
    expect(searchIds('  ')).toHaveLength(100);
  });

  test('ignores case and accents', () => {
    expect(searchIds('NICOISE')).toEqual(['tuna-nicoise']);
  });

  test('requires every word', () => {
    expect(searchIds('greek chicken souv')).toEqual(['chicken-souvlaki-with-tzatziki']);
  });

  test('matches a singular word to a plural query', () => {
    expect(searchIds('salmons')).toContain('salmon-and-pea-fishcakes');
  });

  test('ranks title matches before ingredient matches', () => {
    expect(searchIds('fennel').slice(0, 2)).toEqual([
      'fennel-orange-and-olive-salad',
      'sardine-spaghetti-with-fennel-and-raisins',
    ]);
  });

  test('counts a vegan recipe as vegetarian', () => {
    expect(searchIds('vegetarian')).toContain('chana-masala');
  });

  test('treats pattern characters as separators', () => {
    expect(searchIds('(harira*')).toEqual(['harira']);
  });

  test('returns nothing for an unknown word', () => {
    expect(searchIds('bacon')).toEqual([]);
  });
});
