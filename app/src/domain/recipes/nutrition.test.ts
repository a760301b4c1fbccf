import { calculateNutrition } from './nutrition';

test('a nutrient is the per-100 g figure scaled by weight and divided by servingCount', () => {
  const { kilocalories } = calculateNutrition([
    { servingCount: 4, ingredients: [['oliveOil', 50]] },
  ]);

  expect(kilocalories).toBeCloseTo(110.5);
});

test('salt is sodium multiplied by 2.5', () => {
  const { saltGrams } = calculateNutrition([{ servingCount: 1, ingredients: [['feta', 100]] }]);

  expect(saltGrams).toBeCloseTo(2.2925);
});

test('carbohydrate excludes fibre', () => {
  const nutrition = calculateNutrition([{ servingCount: 1, ingredients: [['oats', 100]] }]);

  expect(nutrition.carbohydrateGrams).toBeCloseTo(57.6);
});

test('added sugar counts honey and not fruit', () => {
  const { addedSugarGrams } = calculateNutrition([
    {
      servingCount: 2,
      ingredients: [
        ['honey', 14],
        ['banana', 200],
      ],
    },
  ]);

  expect(addedSugarGrams).toBe(7);
});

test('an ingredient without a fibre figure marks the fibre as incomplete', () => {
  const { isFibreComplete } = calculateNutrition([
    {
      servingCount: 1,
      ingredients: [
        ['soba', 50],
        ['carrot', 80],
      ],
    },
  ]);

  expect(isFibreComplete).toBe(false);
});

test('several recipes add up to one serving of each', () => {
  const { kilocalories } = calculateNutrition([
    { servingCount: 2, ingredients: [['oliveOil', 100]] },
    { servingCount: 4, ingredients: [['oliveOil', 100]] },
  ]);

  expect(kilocalories).toBeCloseTo(663);
});
