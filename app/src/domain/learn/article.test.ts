import { countWords, getReadingMinutes, listRelatedArticles } from './article';
import { createArticle } from './learn.fixture';

test('countWords ignores Markdown markers', () => {
  expect(countWords('## Two words\n\n- **one** more')).toBe(4);
});

test.each([
  [180, 1],
  [181, 2],
])('getReadingMinutes rounds %i words up to %i', (wordCount, expected) => {
  expect(getReadingMinutes(createArticle({ bodyMarkdown: 'word '.repeat(wordCount) }))).toBe(
    expected,
  );
});

describe('listRelatedArticles', () => {
  const article = createArticle({ codes: ['K76.0', 'E66.9'] });

  test('excludes the article itself', () => {
    expect(listRelatedArticles(article, [article])).toEqual([]);
  });

  test('excludes an article without a shared code', () => {
    expect(listRelatedArticles(article, [createArticle({ id: 'a', codes: ['Z23'] })])).toEqual([]);
  });

  test('sorts by shared code count', () => {
    const oneCodeArticle = createArticle({ id: 'a', codes: ['K76.0'] });
    const twoCodeArticle = createArticle({ id: 'b', codes: ['E66.9', 'K76.0'], category: 'tests' });
    expect(listRelatedArticles(article, [oneCodeArticle, twoCodeArticle])).toEqual([
      twoCodeArticle,
      oneCodeArticle,
    ]);
  });

  test('breaks a tie in favor of the same category', () => {
    const otherCategory = createArticle({ id: 'a', category: 'tests' });
    const sameCategory = createArticle({ id: 'b' });
    expect(listRelatedArticles(article, [otherCategory, sameCategory])[0]).toBe(sameCategory);
  });
});
