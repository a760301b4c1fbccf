import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';

import { getFullText, type Article } from './article';
import type { FaqItem } from './faq';

const MAX_RESULT_COUNT = 6;
const MIN_PREFIX_LENGTH = 3;
/** A shorter term is one edit away from unrelated words: "alt" and "salt". */
const MIN_FUZZY_LENGTH = 5;
const STOP_WORDS = new Set(
  'a am an and are can do does for going how i if in is it me my of on or should the to what with'.split(
    ' ',
  ),
);
/** Tried in order until one matches: every term, every term with typos, any term. */
const SEARCH_STRATEGIES: SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: (term) => term.length >= MIN_FUZZY_LENGTH && 0.2 },
  { combineWith: 'OR' },
];

export interface SearchResults<A extends Article, F extends FaqItem> {
  articles: A[];
  faqItems: F[];
}

interface SearchDocument {
  /** The item's index in its list. */
  id: number;
  title: string;
  keywords: string;
  text: string;
}

/** Keeps "hepatitis B" and "FIB-4" distinct from other uses of their last character. */
function tokenizeText(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/\bhep(?:atitis)? ([a-e])\b/g, 'hepatitis hepatitis$1')
    .replace(/\bfib[-‑ ]4\b/g, 'fib4')
    .replace(/['’]/g, '')
    .split(/[^a-z0-9]+/);
}

function createIndex(documents: SearchDocument[]): MiniSearch<SearchDocument> {
  const index = new MiniSearch<SearchDocument>({
    fields: ['title', 'keywords', 'text'],
    tokenize: tokenizeText,
    processTerm: (term) => (STOP_WORDS.has(term) ? null : term),
    searchOptions: {
      boost: { title: 5, keywords: 3 },
      prefix: (term) => term.length >= MIN_PREFIX_LENGTH,
    },
  });
  index.addAll(documents);
  return index;
}

function searchIndex(index: MiniSearch<SearchDocument>, query: string): SearchResult[] {
  for (const strategy of SEARCH_STRATEGIES) {
    const matches = index.search(query, strategy);
    if (matches.length > 0) return matches.slice(0, MAX_RESULT_COUNT);
  }
  return [];
}

/** Builds the indexes, and returns a function that lists the best matches of a query first. */
export function createLibrarySearch<A extends Article, F extends FaqItem>(
  articles: readonly A[],
  faqItems: readonly F[],
): (query: string) => SearchResults<A, F> {
  const articleIndex = createIndex(
    articles.map((article, id) => ({
      id,
      title: article.title,
      keywords: article.keywords.join(' '),
      text: `${article.summary} ${getFullText(article)}`,
    })),
  );
  const faqIndex = createIndex(
    faqItems.map(({ question, answer }, id) => ({
      id,
      title: question,
      keywords: '',
      text: answer,
    })),
  );

  return (query) => ({
    articles: searchIndex(articleIndex, query).flatMap(({ id }) => articles[id] ?? []),
    faqItems: searchIndex(faqIndex, query).flatMap(({ id }) => faqItems[id] ?? []),
  });
}
