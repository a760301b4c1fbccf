import { AboutRecipesScreen } from './AboutRecipes.screen';
import { MealPlanScreen } from './MealPlan.screen';
import { RecipeScreen } from './Recipe.screen';
import { RecipeChapterScreen } from './RecipeChapter.screen';
import { RecipesScreen } from './Recipes.screen';
import { RecipeSearchScreen } from './RecipeSearch.screen';

export const RECIPE_ROUTES = {
  AboutRecipes: AboutRecipesScreen,
  MealPlan: MealPlanScreen,
  Recipe: RecipeScreen,
  RecipeChapter: RecipeChapterScreen,
  Recipes: RecipesScreen,
  RecipeSearch: RecipeSearchScreen,
};
