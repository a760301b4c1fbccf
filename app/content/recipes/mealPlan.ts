import type { MealPlanDay } from '@/domain/recipes/recipe';

export const MEAL_PLAN_INTRODUCTION =
  'A starting point, not a prescription. Totals are for one serving of each dish, without drinks. Add fruit, bread or bigger portions to suit your needs, and swap in leftovers freely.';

export const MEAL_PLAN: MealPlanDay[] = [
  {
    weekday: 'Monday',
    meals: [
      { label: 'Breakfast', recipeIds: ['apple-and-cinnamon-porridge'] },
      { label: 'Lunch', recipeIds: ['red-lentil-soup-with-lemon-and-mint', 'seeded-oatcakes'] },
      {
        label: 'Dinner',
        recipeIds: ['lemon-and-dill-salmon-traybake', 'charred-sprouts-with-hazelnuts'],
      },
      { label: 'Snack', recipeIds: ['hummus-with-crunchy-vegetables'] },
      { label: 'Dessert', recipeIds: ['mango-and-lime-frozen-yoghurt'] },
    ],
  },
  {
    weekday: 'Tuesday',
    meals: [
      { label: 'Breakfast', recipeIds: ['overnight-bircher-muesli-with-raspberries'] },
      { label: 'Lunch', recipeIds: ['chickpea-tabbouleh', 'spinach-and-pepper-egg-muffins'] },
      { label: 'Dinner', recipeIds: ['turkey-and-bean-chilli'] },
      { label: 'Snack', recipeIds: ['date-cocoa-and-almond-bites'] },
      { label: 'Dessert', recipeIds: ['roast-peaches-with-ricotta-and-thyme'] },
    ],
  },
  {
    weekday: 'Wednesday',
    meals: [
      { label: 'Breakfast', recipeIds: ['masala-omelette'] },
      { label: 'Lunch', recipeIds: ['warm-lentil-beetroot-and-walnut-salad'] },
      {
        label: 'Dinner',
        recipeIds: ['spinach-tarka-dal', 'green-beans-with-mustard-seeds-and-lime'],
      },
      { label: 'Snack', recipeIds: ['rosemary-and-black-pepper-popcorn'] },
      { label: 'Dessert', recipeIds: ['raspberry-cranachan'] },
    ],
  },
  {
    weekday: 'Thursday',
    meals: [
      { label: 'Breakfast', recipeIds: ['almond-and-seed-granola'] },
      { label: 'Lunch', recipeIds: ['minestrone', 'crushed-edamame-and-mint-toasts'] },
      {
        label: 'Dinner',
        recipeIds: ['cod-with-chickpeas-and-smoked-paprika', 'lemon-and-oregano-potatoes'],
      },
      { label: 'Snack', recipeIds: ['crunchy-curried-chickpeas'] },
      { label: 'Dessert', recipeIds: ['pears-poached-in-coffee-and-cardamom'] },
    ],
  },
  {
    weekday: 'Friday',
    meals: [
      { label: 'Breakfast', recipeIds: ['thyme-mushrooms-and-spinach-on-rye'] },
      {
        label: 'Lunch',
        recipeIds: ['quinoa-charred-corn-and-avocado-salad', 'spinach-and-pepper-egg-muffins'],
      },
      { label: 'Dinner', recipeIds: ['fish-tacos-with-pineapple-salsa', 'tomato-bulgur-pilaf'] },
      { label: 'Snack', recipeIds: ['seeded-oatcakes'] },
      { label: 'Dessert', recipeIds: ['chocolate-and-cherry-pots'] },
    ],
  },
  {
    weekday: 'Saturday',
    meals: [
      { label: 'Breakfast', recipeIds: ['banana-and-oat-pancakes'] },
      { label: 'Lunch', recipeIds: ['tuna-nicoise'] },
      { label: 'Dinner', recipeIds: ['chicken-souvlaki-with-tzatziki', 'tomato-bulgur-pilaf'] },
      { label: 'Snack', recipeIds: ['smoky-aubergine-dip-with-pitta-crisps'] },
      { label: 'Dessert', recipeIds: ['watermelon-and-strawberry-granita'] },
    ],
  },
  {
    weekday: 'Sunday',
    meals: [
      { label: 'Breakfast', recipeIds: ['shakshuka-with-red-peppers'] },
      { label: 'Lunch', recipeIds: ['sesame-soba-with-edamame'] },
      {
        label: 'Dinner',
        recipeIds: ['rosemary-chicken-with-roast-roots', 'braised-red-cabbage-with-apple'],
      },
      { label: 'Snack', recipeIds: ['date-cocoa-and-almond-bites'] },
      { label: 'Dessert', recipeIds: ['blackberry-and-apple-oat-crumble'] },
    ],
  },
];
