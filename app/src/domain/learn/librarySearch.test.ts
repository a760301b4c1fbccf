import { ARTICLES, FAQ_ITEMS } from '@content/library';

import { createLibrarySearch } from './librarySearch';

const searchLibrary = createLibrarySearch(ARTICLES, FAQ_ITEMS);

test.each([
  ['fatty liver', 'fatty-liver'],
  ['FIB-4', 'fib-4'],
  ['fib4', 'fib-4'],
  ['hep b', 'hepatitis-b'],
  ['Hepatitis A', 'hepatitis-a'],
  ['SGPT', 'liver-blood-tests'],
  ['ALT', 'liver-blood-tests'],
  ['ALT 85', 'liver-blood-tests'],
  ['is it cancer', 'liver-blood-tests'],
  ['am I going to die', 'what-your-liver-does'],
  ['tylenol', 'painkillers'],
  ['parac', 'painkillers'],
  ['asites', 'fluid-build-up'],
  ['coffee xylophone', 'coffee-and-drinks'],
])('the first article for "%s" is %s', (query, expectedId) => {
  expect(searchLibrary(query).articles[0]?.id).toBe(expectedId);
});

test('a typed question finds its answer', () => {
  expect(searchLibrary('can I take ibuprofen?').faqItems[0]?.id).toBe('can-i-take-ibuprofen');
});

test('a query in other words finds its answer', () => {
  expect(searchLibrary('took too much paracetamol').faqItems[0]?.id).toBe('too-much-paracetamol');
});

test.each(['', '   ', '(*?', 'xylophone'])('"%s" finds nothing', (query) => {
  expect(searchLibrary(query)).toEqual({ articles: [], faqItems: [] });
});
