import { calculateNutrition } from './nutrition';
import { getRecipe } from './recipeQueries';
import {
  formatAllergens,
  formatDuration,
  formatIngredientLine,
  formatTotalTime,
  listNutritionValues,
  listRecipeFacts,
  listRecipeTags,
} from './recipeText';

test.each([
  [45, '45 min'],
  [120, '2 hr'],
  [70, '1 hr 10 min'],
])('formatDuration(%i) returns "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('formatTotalTime includes the waiting time', () => {
  expect(formatTotalTime(getRecipe('gazpacho'))).toBe('2 hr 20 min');
});

test('formatTotalTime rounds 13 minutes up to 15', () => {
  expect(formatTotalTime(getRecipe('apple-and-cinnamon-porridge'))).toBe('15 min');
});

test('listRecipeFacts omits a stage that takes no time', () => {
  expect(listRecipeFacts(getRecipe('gazpacho')).map(({ label }) => label)).toEqual([
    'Serves',
    'Prep',
    'Wait',
  ]);
});

test.each([
  ['chana-masala', ['Indian', 'Vegan']],
  ['masala-omelette', ['Indian', 'Vegetarian']],
  ['minestrone', ['Italian']],
])('listRecipeTags derives the diet of %s from its ingredients', (recipeId, expected) => {
  expect(listRecipeTags(getRecipe(recipeId))).toEqual(expected);
});

test('formatIngredientLine gives a liquid in millilitres', () => {
  expect(formatIngredientLine(['milk', 350]).amount).toBe('350 ml');
});

test('formatAllergens names each allergen once, in display order', () => {
  expect(
    formatAllergens({
      ingredients: [
        ['tahini', 15],
        ['soySauce', 10],
        ['tofu', 200],
      ],
    }),
  ).toBe('Contains gluten, sesame and soya.');
});

test('formatAllergens names a single allergen', () => {
  expect(formatAllergens({ ingredients: [['egg', 50]] })).toBe('Contains egg.');
});

test('formatAllergens says when there is none', () => {
  expect(formatAllergens({ ingredients: [['carrot', 80]] })).toBe('None of the 14 main allergens.');
});

test('listNutritionValues marks incomplete fibre with a plus sign', () => {
  const nutrition = calculateNutrition([
    {
      servingCount: 1,
      ingredients: [
        ['soba', 50],
        ['oats', 100],
      ],
    },
  ]);

  expect(listNutritionValues(nutrition)).toContainEqual({ label: 'Fibre', value: '10+ g' });
});
