import { SOURCES } from '@content/sources';
import path from 'node:path';
import { z } from 'zod';

import {
  CATEGORY_IDS,
  countWords,
  frontMatterSchema,
  getFullText,
  type Article,
} from '@/domain/learn/article';

import { readMarkdownFiles, splitFrontMatter, type MarkdownFile } from './frontMatter';

const MIN_BODY_WORD_COUNT = 300;
const MAX_TOTAL_WORD_COUNT = 600;
const ARTICLE_DIRECTORY = path.join(__dirname, '../../content/articles');

export const LIBRARY_MODULE_PATH = path.join(__dirname, '../../content/articles.generated.ts');

/** Throws an error that names the file and the rule that it violates. */
export function parseArticle(file: MarkdownFile): Article {
  const { frontMatter, bodyMarkdown } = splitFrontMatter(file);
  const result = frontMatterSchema.safeParse(frontMatter);
  if (!result.success) {
    throw new Error(`${file.name}.md has invalid front matter:\n${z.prettifyError(result.error)}`);
  }
  const article = { id: file.name, ...result.data, bodyMarkdown };

  const unknownSourceId = article.sources.find((sourceId) => !Object.hasOwn(SOURCES, sourceId));
  if (unknownSourceId !== undefined) {
    throw new Error(`${file.name}.md cites "${unknownSourceId}", which is not a key of SOURCES`);
  }
  const bodyWordCount = countWords(bodyMarkdown);
  if (bodyWordCount < MIN_BODY_WORD_COUNT) {
    throw new Error(
      `${file.name}.md has ${bodyWordCount} words in its body; the minimum is ${MIN_BODY_WORD_COUNT}`,
    );
  }
  const totalWordCount = countWords(getFullText(article));
  if (totalWordCount > MAX_TOTAL_WORD_COUNT) {
    throw new Error(
      `${file.name}.md has ${totalWordCount} words in total; the maximum is ${MAX_TOTAL_WORD_COUNT}`,
    );
  }
  return article;
}

/** Returns the articles in display order. */
export function readArticles(): Article[] {
  return readMarkdownFiles(ARTICLE_DIRECTORY)
    .map(parseArticle)
    .sort(
      (a, b) =>
        CATEGORY_IDS.indexOf(a.category) - CATEGORY_IDS.indexOf(b.category) || a.order - b.order,
    );
}

export function renderLibraryModule(articles: Article[]): string {
  const articlesById = Object.fromEntries(articles.map((article) => [article.id, article]));
  return `// Generated from articles/*.md by \`npm run generate:library\`. Do not edit.
import type { Article } from '@/domain/learn/article';

import type { SourceId } from './sources';

export type ArticleId =
${articles.map(({ id }) => `  | ${JSON.stringify(id)}`).join('\n')};

export const ARTICLES_BY_ID: Record<ArticleId, Article<ArticleId, SourceId>> = ${JSON.stringify(articlesById, null, 2)};
`;
}
