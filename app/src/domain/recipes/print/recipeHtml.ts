import {
  ALLERGEN_ADVICE,
  CIRRHOSIS_ADVICE,
  NUTRITION_NOTE,
  REVIEW_NOTE,
} from '@content/recipes/guide';

import type { EmbeddedFonts } from '../../html/fontFaces';
import { createStyleElement, html, type Html } from '../../html/html';
import { calculateNutrition } from '../nutrition';
import type { Recipe } from '../recipe';
import { getChapterOfRecipe } from '../recipeQueries';
import {
  formatAllergens,
  formatIngredientLine,
  listNutritionValues,
  listRecipeFacts,
  listRecipeTags,
  type LabelledValue,
} from '../recipeText';
import { renderPicture } from './pictureHtml';
import { createRecipeCss } from './recipeStyles';

function renderValues(values: LabelledValue[]): Html[] {
  return values.map(
    ({ label, value }) => html`<li><b>${value}</b> <span class="muted">${label}</span></li>`,
  );
}

function renderIngredients({ ingredients }: Recipe): Html[] {
  return ingredients.map(formatIngredientLine).map(
    ({ amount, name, note }) =>
      html`<li>
        <b>${amount}</b>
        <p>${name} ${note && html`<span class="muted">(${note})</span>`}</p>
      </li>`,
  );
}

/** One recipe, as it appears both in the guide and in a shared PDF. */
export function renderRecipe(recipe: Recipe): Html {
  const chapter = getChapterOfRecipe(recipe);
  return html`<article class="recipe tone-${chapter.tone}">
    <header>
      <div>
        <p class="eyebrow">${[chapter.title, ...listRecipeTags(recipe)].join(' · ')}</p>
        <h2>${recipe.title}</h2>
        <p>${recipe.summary}</p>
        <ul class="facts">
          ${renderValues(listRecipeFacts(recipe))}
        </ul>
      </div>
      ${renderPicture(recipe.picture)}
    </header>
    <div class="columns">
      <section class="ingredients">
        <h3>Ingredients</h3>
        <ul>
          ${renderIngredients(recipe)}
        </ul>
      </section>
      <section class="steps">
        <h3>Method</h3>
        <ol>
          ${recipe.steps.map(
            (step, index) =>
              html`<li>
                <b>${index + 1}</b>
                <p>${step}</p>
              </li>`,
          )}
        </ol>
      </section>
    </div>
    <section class="nutrition">
      <h3>In each serving</h3>
      <ul>
        ${renderValues(listNutritionValues(calculateNutrition([recipe])))}
      </ul>
      <p><b>${formatAllergens(recipe)}</b> ${ALLERGEN_ADVICE}</p>
    </section>
  </article>`;
}

/** A whole HTML document. It carries the cautions that the guide gives in its opening pages. */
export function renderRecipeDocument(recipe: Recipe, fonts: EmbeddedFonts): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${recipe.title}</title>
        ${createStyleElement(createRecipeCss(fonts))}
      </head>
      <body>
        ${renderRecipe(recipe)}
        <p class="small-print">From Sorrel. ${NUTRITION_NOTE} ${REVIEW_NOTE} ${CIRRHOSIS_ADVICE}</p>
      </body>
    </html>`.markup;
}
