import { z } from 'zod';

import { localDateSchema } from '../dates/localDate';

export const CATEGORY_IDS = [
  'basics',
  'tests',
  'nutrition',
  'activity',
  'alcohol',
  'hepatitis',
  'medicines',
  'cirrhosis',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

/** The ICD-10 codes for which the server has topic pages. */
const TOPIC_CODES = [
  'B15.9',
  'B17.0',
  'B17.2',
  'B18.1',
  'B18.2',
  'E66.9',
  'K70.9',
  'K71.9',
  'K74.0',
  'K74.6',
  'K76.0',
  'R94.5',
  'Z23',
  'Z71.3',
  'Z72.3',
] as const;

/** In descending order of urgency. */
export const HELP_URGENCIES = ['emergency', 'sameDay', 'routine'] as const;
export type HelpUrgency = (typeof HELP_URGENCIES)[number];

const WORDS_PER_MINUTE = 180;
const MAX_RELATED_ARTICLE_COUNT = 3;

const textSchema = z.string().trim().min(1);

export const frontMatterSchema = z.strictObject({
  title: textSchema.max(60),
  summary: textSchema.max(90),
  category: z.enum(CATEGORY_IDS),
  /** The ascending sort key within the category. */
  order: z.int().positive(),
  /** The first code is the article's main subject. */
  codes: z.array(z.enum(TOPIC_CODES)).min(1),
  /** Search terms that rank above the body text, such as synonyms and brand names. */
  keywords: z.array(textSchema),
  keyPoints: z.array(textSchema).min(2).max(4),
  help: z
    .partialRecord(z.enum(HELP_URGENCIES), textSchema)
    .refine((help) => Object.keys(help).length > 0, 'Expected at least one urgency'),
  /** Keys of SOURCES in content/sources.ts. */
  sources: z.array(textSchema).min(1),
  /** The date of a clinician's sign-off, or null if there is none. */
  reviewedOn: localDateSchema.nullable(),
});

export interface Article<
  Id extends string = string,
  SourceId extends string = string,
> extends z.infer<typeof frontMatterSchema> {
  id: Id;
  sources: SourceId[];
  bodyMarkdown: string;
}

/** Markdown markers such as "##" and "-" are not words. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /\w/.test(token)).length;
}

/** Returns the key points, body and help texts. */
export function getFullText({ keyPoints, bodyMarkdown, help }: Article): string {
  return [...keyPoints, bodyMarkdown, ...Object.values(help)].join('\n');
}

export function getReadingMinutes(article: Article): number {
  return Math.ceil(countWords(getFullText(article)) / WORDS_PER_MINUTE);
}

/** Returns the articles that share the most codes with `article`. Its own category breaks a tie. */
export function listRelatedArticles<Candidate extends Article>(
  article: Article,
  candidates: readonly Candidate[],
): Candidate[] {
  return candidates
    .filter(({ id }) => id !== article.id)
    .map((candidate) => ({
      candidate,
      sharedCodeCount: candidate.codes.filter((code) => article.codes.includes(code)).length,
      categoryRank: candidate.category === article.category ? 0 : 1,
    }))
    .filter(({ sharedCodeCount }) => sharedCodeCount > 0)
    .sort((a, b) => b.sharedCodeCount - a.sharedCodeCount || a.categoryRank - b.categoryRank)
    .slice(0, MAX_RELATED_ARTICLE_COUNT)
    .map(({ candidate }) => candidate);
}
