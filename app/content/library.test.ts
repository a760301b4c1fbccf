import { CATEGORY_IDS, listRelatedArticles } from '@/domain/learn/article';

import { ARTICLES, FAQ_ITEMS, listCategoryArticles } from './library';
import { SOURCES } from './sources';

/** Android's engine reports nothing for a longer text. */
const MAX_SPEECH_INPUT_LENGTH = 4000;

test.each(CATEGORY_IDS)('the %s category has several articles', (categoryId) => {
  expect(listCategoryArticles(categoryId).length).toBeGreaterThanOrEqual(2);
});

test('every article has a related article', () => {
  expect(ARTICLES.filter((article) => listRelatedArticles(article, ARTICLES).length === 0)).toEqual(
    [],
  );
});

test('every source is cited', () => {
  expect(new Set(ARTICLES.flatMap(({ sources }) => sources))).toEqual(
    new Set(Object.keys(SOURCES)),
  );
});

test('FAQ ids are unique', () => {
  expect(new Set(FAQ_ITEMS.map(({ id }) => id)).size).toBe(FAQ_ITEMS.length);
});

test('no answer has a digit or symbol that a speech engine could misread', () => {
  expect(FAQ_ITEMS.filter(({ answer }) => /[^A-Za-z ,.’-]/.test(answer))).toEqual([]);
});

test('every question and answer fit in one utterance', () => {
  const lengths = FAQ_ITEMS.map(({ question, answer }) => `${question} ${answer}`.length);
  expect(Math.max(...lengths)).toBeLessThan(MAX_SPEECH_INPUT_LENGTH);
});
