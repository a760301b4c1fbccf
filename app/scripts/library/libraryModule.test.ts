import { readFileSync } from 'node:fs';
import { stringify } from 'yaml';

import {
  LIBRARY_MODULE_PATH,
  parseArticle,
  readArticles,
  renderLibraryModule,
} from './libraryModule';

function createFile(overrides: object = {}, wordCount = 300) {
  const frontMatter = {
    title: 'Title',
    summary: 'Summary',
    category: 'basics',
    order: 1,
    codes: ['K76.0'],
    keywords: [],
    keyPoints: ['One', 'Two'],
    help: { routine: 'Ask' },
    sources: ['whoActivity'],
    reviewedOn: null,
    ...overrides,
  };
  return {
    name: 'example',
    text: `---\n${stringify(frontMatter)}---\n${'word '.repeat(wordCount)}`,
  };
}

test('articles.generated.ts is current; run `npm run generate:library` if this fails', () => {
  expect(readFileSync(LIBRARY_MODULE_PATH, 'utf8')).toBe(renderLibraryModule(readArticles()));
});

test('parseArticle reads reviewedOn as a local date', () => {
  expect(parseArticle(createFile({ reviewedOn: '2027-01-15' })).reviewedOn).toBe('2027-01-15');
});

test.each([
  [{ category: 'unknown' }, 'category'],
  [{ codes: ['A00.0'] }, 'codes'],
  [{ reviewedOn: '15/01/2027' }, 'reviewedOn'],
  [{ help: {} }, 'help'],
  [{ sources: [] }, 'sources'],
  [{ sources: ['missing'] }, 'cites "missing"'],
  [{ reviewer: 'Name' }, 'reviewer'],
])('parseArticle rejects %j', (overrides, expectedMessage) => {
  expect(() => parseArticle(createFile(overrides))).toThrow(expectedMessage);
});

test.each([
  [299, 'the minimum is 300'],
  [598, 'the maximum is 600'],
])('parseArticle rejects a body of %i words', (wordCount, expectedMessage) => {
  expect(() => parseArticle(createFile({}, wordCount))).toThrow(expectedMessage);
});

test('parseArticle rejects a file without front matter', () => {
  expect(() => parseArticle({ name: 'example', text: 'Text' })).toThrow('example.md');
});
