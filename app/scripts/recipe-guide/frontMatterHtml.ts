import { DISCLAIMER_LINE } from '@content/disclaimer';
import { CHAPTERS } from '@content/recipes/chapters';
import {
  CIRRHOSIS_ADVICE,
  GUIDE_LIMIT_TEXTS,
  GUIDE_SECTIONS,
  REVIEW_NOTE,
} from '@content/recipes/guide';
import { MEAL_PLAN, MEAL_PLAN_INTRODUCTION } from '@content/recipes/mealPlan';
import { NUTRIENT_SOURCE } from '@content/recipes/usdaNutrients';

import { html, type Html } from '@/domain/html/html';
import { listDayTotals } from '@/domain/recipes/mealPlan';
import { renderPicture } from '@/domain/recipes/print/pictureHtml';
import type { Chapter, MealPlanDay } from '@/domain/recipes/recipe';
import { getRecipe, listRecipes } from '@/domain/recipes/recipeQueries';

import { renderLogo, renderPage, renderPageLink } from './pageHtml';
import { getPageNumber } from './pageNumbers';

const INTRODUCTION_TITLE = 'Before you cook';
const MEAL_PLAN_TITLE = 'A week of meals';
const FIRST_CONTENTS_PAGE_CHAPTER_COUNT = 4;
const FIRST_MEAL_PLAN_PAGE_DAY_COUNT = 3;

/** In points from the page's top left corner. */
const COVER_DISHES = [
  { recipeId: 'lemon-and-dill-salmon-traybake', left: 150, top: 400, width: 310 },
  { recipeId: 'shakshuka-with-red-peppers', left: 425, top: 285, width: 215 },
  { recipeId: 'roast-squash-and-ginger-soup', left: -50, top: 375, width: 200 },
  { recipeId: 'greek-salad-with-butter-beans', left: -45, top: 620, width: 250 },
  { recipeId: 'raspberry-cranachan', left: 235, top: 725, width: 150 },
  { recipeId: 'vegetable-paella', left: 410, top: 615, width: 240 },
];

export function renderCover(): Html {
  const dishes = COVER_DISHES.map(
    ({ recipeId, left, top, width }) =>
      html`<div class="dish" style="${`left: ${left}pt; top: ${top}pt; width: ${width}pt`}">
        ${renderPicture(getRecipe(recipeId).picture)}
      </div>`,
  );
  return html`<div id="cover" class="page cover">
    ${dishes}
    <div class="content">
      <div class="brand">${renderLogo()} Sorrel</div>
      <h1>${listRecipes().length} recipes</h1>
      <p>Liver-friendly cooking for every day, with a week’s meal plan</p>
    </div>
  </div>`;
}

function renderContentsEntry(pageId: string, title: string, className = ''): Html {
  return html`<a class="entry ${className}" href="#${pageId}"
    ><span>${title}</span> <span class="leader"></span> <span>${getPageNumber(pageId)}</span></a
  >`;
}

function renderChapterEntries({ id, title, tone, recipes }: Chapter): Html {
  return html`<section class="tone-${tone}">
    ${renderContentsEntry(id, title, 'major')}
    ${recipes.map((recipe) => renderContentsEntry(recipe.id, recipe.title))}
  </section>`;
}

export function renderContents(): Html[] {
  const chapterEntries = CHAPTERS.map(renderChapterEntries);
  const firstPage = html`<h1>Contents</h1>
    <div class="columns">
      <section>
        ${renderContentsEntry('introduction', INTRODUCTION_TITLE, 'major')}
        ${renderContentsEntry('meal-plan', MEAL_PLAN_TITLE, 'major')}
      </section>
      ${chapterEntries.slice(0, FIRST_CONTENTS_PAGE_CHAPTER_COUNT)}
    </div>`;
  const secondPage = html`<div class="columns">
    ${chapterEntries.slice(FIRST_CONTENTS_PAGE_CHAPTER_COUNT)}
  </div>`;
  return [
    renderPage('contents', 'contents tone-accent', firstPage),
    renderPage('contents-continued', 'contents tone-accent', secondPage),
  ];
}

export function renderIntroduction(): Html {
  const sections = GUIDE_SECTIONS.map(
    ({ title, paragraphs }) =>
      html`<h3>${title}</h3>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`,
  );
  const content = html`<h1>${INTRODUCTION_TITLE}</h1>
    <ul class="promises">
      ${GUIDE_LIMIT_TEXTS.map((text) => html`<li>${renderLogo()} ${text}</li>`)}
    </ul>
    ${sections}
    <h3>About this guide</h3>
    <p>${REVIEW_NOTE} ${DISCLAIMER_LINE}</p>
    <p class="small-print">
      Nutrition is estimated from the ingredients. Source: ${NUTRIENT_SOURCE}.
    </p>`;
  return renderPage('introduction', 'introduction tone-accent', content);
}

function renderMealPlanDay(day: MealPlanDay): Html {
  const meals = day.meals.map(
    ({ label, recipeIds }) =>
      html`<li>
        ${renderPicture(getRecipe(recipeIds[0]).picture)} <b class="muted">${label}</b>
        ${recipeIds.map((id) => renderPageLink(id, getRecipe(id).title))}
      </li>`,
  );
  const totals = listDayTotals(day).map(({ label, value }) => `${value} ${label.toLowerCase()}`);
  return html`<section class="day">
    <div>
      <h3>${day.weekday}</h3>
      <span class="muted">${totals.join(' · ')}</span>
    </div>
    <ul>
      ${meals}
    </ul>
  </section>`;
}

export function renderMealPlan(): Html[] {
  const days = MEAL_PLAN.map(renderMealPlanDay);
  const firstPage = html`<h1>${MEAL_PLAN_TITLE}</h1>
    <p class="lead">${MEAL_PLAN_INTRODUCTION} The number after a dish is its page.</p>
    ${days.slice(0, FIRST_MEAL_PLAN_PAGE_DAY_COUNT)}
    <p class="lead">${CIRRHOSIS_ADVICE}</p>`;
  const secondPage = html`${days.slice(FIRST_MEAL_PLAN_PAGE_DAY_COUNT)}`;
  return [
    renderPage('meal-plan', 'meal-plan tone-accent', firstPage),
    renderPage('meal-plan-continued', 'meal-plan tone-accent', secondPage),
  ];
}
