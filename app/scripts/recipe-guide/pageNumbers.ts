import { CHAPTERS } from '@content/recipes/chapters';

/** The id of each page in order. A chapter's or a recipe's page has that chapter's or recipe's id. */
const PAGE_IDS = [
  'cover',
  'contents',
  'contents-continued',
  'introduction',
  'meal-plan',
  'meal-plan-continued',
  ...CHAPTERS.flatMap(({ id, recipes }) => [id, ...recipes.map((recipe) => recipe.id)]),
];

/** The cover is page 1, so a printed number equals the number that a PDF viewer shows. */
export function getPageNumber(pageId: string): number {
  const index = PAGE_IDS.indexOf(pageId);
  if (index === -1) throw new Error(`No page has the id "${pageId}"`);
  return index + 1;
}
