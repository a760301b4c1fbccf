export interface RecipeService {}

export function createRecipeService(_: unknown): RecipeService {
  return {};
}
