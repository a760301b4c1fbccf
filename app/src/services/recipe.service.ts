import { renderRecipeDocument } from '@/domain/recipes/print/recipeHtml';
import type { Recipe } from '@/domain/recipes/recipe';
import type { Adapters } from '@/platform/adapters';

const GUIDE_FILE_NAME = 'Sorrel recipe guide.pdf';

/** Both methods work offline. */
export interface RecipeService {
  /** Opens the share sheet on the bundled PDF. */
  shareGuide(): Promise<void>;
  /** Prints `recipe` to a PDF and opens the share sheet on it. */
  shareRecipe(recipe: Recipe): Promise<void>;
}

export function createRecipeService({
  bundledFiles,
  fileSharing,
  printing,
}: Pick<Adapters, 'bundledFiles' | 'fileSharing' | 'printing'>): RecipeService {
  return {
    async shareGuide() {
      const content = await bundledFiles.readBytes('recipeGuide');
      await fileSharing.shareFile({ name: GUIDE_FILE_NAME, mimeType: 'application/pdf', content });
    },

    async shareRecipe(recipe) {
      const [regular, bold] = await Promise.all([
        bundledFiles.readBase64('regularFont'),
        bundledFiles.readBase64('boldFont'),
      ]);
      await printing.sharePdf({
        name: `${recipe.id}.pdf`,
        html: renderRecipeDocument(recipe, { regular, bold }),
      });
    },
  };
}
