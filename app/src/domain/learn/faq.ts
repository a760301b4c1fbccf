import { z } from 'zod';

import { localDateSchema, type LocalDate } from '../dates/localDate';

const FREE_VOICE_ANSWERS_PER_DAY = 3;

export interface FaqItem<ArticleId extends string = string> {
  id: string;
  question: string;
  /** Plain text without symbols or abbreviated units, because a speech engine reads it. */
  answer: string;
  /** The article whose sources support `answer`. */
  articleId: ArticleId;
}

export const faqUsageSchema = z.object({ date: localDateSchema, count: z.int().nonnegative() });
export type FaqUsage = z.infer<typeof faqUsageSchema>;

function countUsedAnswers(usage: FaqUsage | null, today: LocalDate): number {
  return usage?.date === today ? usage.count : 0;
}

/** Returns how many voice answers a free user has left on `today`. */
export function countRemainingAnswers(usage: FaqUsage | null, today: LocalDate): number {
  return Math.max(0, FREE_VOICE_ANSWERS_PER_DAY - countUsedAnswers(usage, today));
}

export function incrementUsage(usage: FaqUsage | null, today: LocalDate): FaqUsage {
  return { date: today, count: countUsedAnswers(usage, today) + 1 };
}
