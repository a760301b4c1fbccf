import type { Chapter } from '@/domain/recipes/recipe';

import { BREAKFASTS } from './chapters/breakfasts';
import { DESSERTS } from './chapters/desserts';
import { FISH } from './chapters/fish';
import { PLANT_MAINS } from './chapters/plantMains';
import { POULTRY } from './chapters/poultry';
import { SALADS } from './chapters/salads';
import { SIDES } from './chapters/sides';
import { SNACKS } from './chapters/snacks';
import { SOUPS } from './chapters/soups';

export const CHAPTERS: Chapter[] = [
  {
    id: 'breakfasts',
    title: 'Breakfasts',
    introduction:
      'Oats for weekdays, eggs and pancakes for weekends, and a few savoury starts from further afield.',
    tone: 'orange',
    coverRecipeId: 'shakshuka-with-red-peppers',
    recipes: BREAKFASTS,
  },
  {
    id: 'soups',
    title: 'Soups',
    introduction:
      'Not one needs a stock cube. Slowly softened vegetables, spices and a last squeeze of lemon do the work.',
    tone: 'pink',
    coverRecipeId: 'roast-squash-and-ginger-soup',
    recipes: SOUPS,
  },
  {
    id: 'salads',
    title: 'Salads',
    introduction:
      'Most are a whole lunch, with beans, grains or fish to fill you up. To pack one, take the dressing separately.',
    tone: 'success',
    coverRecipeId: 'greek-salad-with-butter-beans',
    recipes: SALADS,
  },
  {
    id: 'fish',
    title: 'Fish',
    introduction:
      'Fresh, frozen and tinned all have a place here. Thaw frozen fillets overnight in the fridge and pat them dry.',
    tone: 'blue',
    coverRecipeId: 'lemon-and-dill-salmon-traybake',
    recipes: FISH,
  },
  {
    id: 'poultry',
    title: 'Poultry',
    introduction:
      'Skinless chicken and turkey, with marinades and sauces that keep them juicy. A probe thermometer takes out the guesswork.',
    tone: 'brown',
    coverRecipeId: 'chicken-souvlaki-with-tzatziki',
    recipes: POULTRY,
  },
  {
    id: 'plant-mains',
    title: 'Plant-based mains',
    introduction:
      'Dinners built on lentils, beans and tofu. A few use a little cheese or yoghurt, and the vegan ones are marked.',
    tone: 'accent',
    coverRecipeId: 'vegetable-paella',
    recipes: PLANT_MAINS,
  },
  {
    id: 'sides',
    title: 'Sides',
    introduction:
      'Put one beside a plain piece of fish or chicken, or serve three together as a meal.',
    tone: 'violet',
    coverRecipeId: 'charred-sprouts-with-hazelnuts',
    recipes: SIDES,
  },
  {
    id: 'snacks',
    title: 'Snacks',
    introduction:
      'Things to make ahead for the middle of the afternoon, or for last thing at night.',
    tone: 'orange',
    coverRecipeId: 'spinach-and-pepper-egg-muffins',
    recipes: SNACKS,
  },
  {
    id: 'desserts',
    title: 'Desserts',
    introduction:
      'Fruit brings most of the sweetness, with about a teaspoon of honey or syrup each at most.',
    tone: 'pink',
    coverRecipeId: 'blackberry-and-apple-oat-crumble',
    recipes: DESSERTS,
  },
];
