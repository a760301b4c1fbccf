import { CALCULATOR_TEXTS_REVIEWED_ON } from '@content/calculatorTexts';
import { DISCLAIMER_REVIEWED_ON } from '@content/disclaimer';
import { FLAG_TEXTS } from '@content/flagTexts';
import { FAQ_GROUPS } from '@content/library';
import { RECIPE_GUIDE_REVIEWED_ON } from '@content/recipes/guide';
import { CURRENT_QUESTIONNAIRE } from '@content/screener/questionnaires';
import { CHAT_ADVICE_REVIEWED_ON } from '@content/warningSignPhrases';
import { WARNING_SIGNS } from '@content/warningSigns';
import path from 'node:path';
import { z } from 'zod';

import { localDateSchema, type LocalDate } from '@/domain/dates/localDate';

import { readMarkdownFiles, splitFrontMatter } from './frontMatter';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../..');
const reviewSchema = z.object({ reviewedOn: localDateSchema.nullable() });

export interface ContentItem {
  kind: string;
  /** Relative to the repository's root. */
  path: string;
  reviewedOn: LocalDate | null;
}

function createItem(kind: string, itemPath: string, content: unknown): ContentItem {
  const result = reviewSchema.safeParse(content);
  if (!result.success) throw new Error(`reviewedOn in ${itemPath} must be empty or YYYY-MM-DD`);
  return { kind, path: itemPath, reviewedOn: result.data.reviewedOn };
}

function listMarkdownItems(kind: string, directory: string): ContentItem[] {
  return readMarkdownFiles(path.join(REPOSITORY_DIRECTORY, directory)).map((file) =>
    createItem(kind, `${directory}/${file.name}.md`, splitFrontMatter(file).frontMatter),
  );
}

/** Lists everything that a clinician signs off, with the safety texts first. */
export function listContentItems(): ContentItem[] {
  return [
    createItem('Warning signs', 'app/content/warningSigns.ts', WARNING_SIGNS),
    createItem('Chat advice', 'app/content/warningSignPhrases.ts', {
      reviewedOn: CHAT_ADVICE_REVIEWED_ON,
    }),
    createItem('Flags', 'app/content/flagTexts.ts', FLAG_TEXTS),
    createItem('Disclaimer', 'app/content/disclaimer.ts', { reviewedOn: DISCLAIMER_REVIEWED_ON }),
    createItem('Calculators', 'app/content/calculatorTexts.ts', {
      reviewedOn: CALCULATOR_TEXTS_REVIEWED_ON,
    }),
    createItem('Questionnaire', 'app/content/screener', CURRENT_QUESTIONNAIRE),
    ...listMarkdownItems('Article', 'app/content/articles'),
    ...Object.entries(FAQ_GROUPS).map(([categoryId, group]) =>
      createItem('FAQ', `app/content/faq/${categoryId}.ts`, group),
    ),
    ...listMarkdownItems('Topic page', 'server/src/sorrel/topics/pages'),
    createItem('Recipe guide', 'app/content/recipes/guide.ts', {
      reviewedOn: RECIPE_GUIDE_REVIEWED_ON,
    }),
  ];
}
