import type { Article } from './article';

export function createArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: 'article',
    title: 'Title',
    summary: 'Summary',
    category: 'basics',
    order: 1,
    codes: ['K76.0'],
    keywords: [],
    keyPoints: [],
    help: {},
    sources: [],
    reviewedOn: null,
    bodyMarkdown: '',
    ...overrides,
  };
}
