import { CHAPTERS } from '@content/recipes/chapters';
import { GUIDE_TITLE } from '@content/recipes/guide';
import { readFileSync } from 'node:fs';

import { createStyleElement, html, type Html } from '@/domain/html/html';
import { renderPicture } from '@/domain/recipes/print/pictureHtml';
import { renderRecipe } from '@/domain/recipes/print/recipeHtml';
import { createRecipeCss } from '@/domain/recipes/print/recipeStyles';
import type { Chapter } from '@/domain/recipes/recipe';

import { renderContents, renderCover, renderIntroduction, renderMealPlan } from './frontMatterHtml';
import { GUIDE_CSS } from './guideStyles';
import { renderPage, renderPageLink } from './pageHtml';

function readFont(style: '400Regular' | '700Bold'): string {
  return readFileSync(
    require.resolve(`@expo-google-fonts/figtree/${style}/Figtree_${style}.ttf`),
    'base64',
  );
}

/** The opening page, which shows every dish, then a page for each recipe. */
function renderChapter({ id, title, introduction, tone, recipes }: Chapter, index: number): Html[] {
  const columnCount = recipes.length > 12 ? 4 : 3;
  const dishes = recipes.map(
    (recipe) =>
      html`<li>${renderPicture(recipe.picture)} ${renderPageLink(recipe.id, recipe.title)}</li>`,
  );
  const opening = html`<p class="eyebrow">Chapter ${index + 1}</p>
    <h1>${title}</h1>
    <p class="lead">${introduction}</p>
    <ul style="--column-count: ${columnCount}">
      ${dishes}
    </ul>`;
  return [
    renderPage(id, `chapter tone-${tone}`, opening),
    ...recipes.map((recipe) => renderPage(recipe.id, `tone-${tone}`, renderRecipe(recipe))),
  ];
}

/** The whole guide with its fonts inline. It is the PDF's only input. */
export function renderGuideDocument(): string {
  const fonts = { regular: readFont('400Regular'), bold: readFont('700Bold') };
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${GUIDE_TITLE}</title>
        ${createStyleElement(createRecipeCss(fonts) + GUIDE_CSS)}
      </head>
      <body>
        ${renderCover()} ${renderContents()} ${renderIntroduction()} ${renderMealPlan()}
        ${CHAPTERS.map(renderChapter)}
      </body>
    </html>`.markup;
}
