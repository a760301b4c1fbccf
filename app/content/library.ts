import { CATEGORY_IDS, type CategoryId } from '@/domain/learn/article';

import { ARTICLES_BY_ID, type ArticleId } from './articles.generated';
import { ACTIVITY_FAQ } from './faq/activity';
import { ALCOHOL_FAQ } from './faq/alcohol';
import { BASICS_FAQ } from './faq/basics';
import { CIRRHOSIS_FAQ } from './faq/cirrhosis';
import type { FaqGroup } from './faq/faqGroup';
import { HEPATITIS_FAQ } from './faq/hepatitis';
import { MEDICINES_FAQ } from './faq/medicines';
import { NUTRITION_FAQ } from './faq/nutrition';
import { TESTS_FAQ } from './faq/tests';

export type LibraryArticle = (typeof ARTICLES_BY_ID)[ArticleId];
export type LibraryFaqItem = FaqGroup['items'][number];

export const CATEGORY_TEXTS: Record<CategoryId, { title: string; introduction: string }> = {
  basics: {
    title: 'Liver basics',
    introduction: 'How your liver works, and what fat and scarring mean for it.',
  },
  tests: {
    title: 'Tests and scores',
    introduction: 'Make sense of your blood results, scores and scans.',
  },
  nutrition: {
    title: 'Food and drink',
    introduction: 'Everyday changes that help your liver.',
  },
  activity: {
    title: 'Being active',
    introduction: 'How much helps, and how to start from wherever you are.',
  },
  alcohol: {
    title: 'Alcohol',
    introduction: 'What it does, how to count it and how to cut down safely.',
  },
  hepatitis: {
    title: 'Hepatitis',
    introduction: 'The five viruses, and their tests, vaccines and treatments.',
  },
  medicines: {
    title: 'Medicines',
    introduction: 'Take painkillers and supplements without harming your liver.',
  },
  cirrhosis: {
    title: 'Cirrhosis',
    introduction: 'Day-to-day life, eating well and what to watch for.',
  },
};

export const FAQ_GROUPS: Record<CategoryId, FaqGroup> = {
  basics: BASICS_FAQ,
  tests: TESTS_FAQ,
  nutrition: NUTRITION_FAQ,
  activity: ACTIVITY_FAQ,
  alcohol: ALCOHOL_FAQ,
  hepatitis: HEPATITIS_FAQ,
  medicines: MEDICINES_FAQ,
  cirrhosis: CIRRHOSIS_FAQ,
};

/** In display order. */
export const ARTICLES: readonly LibraryArticle[] = Object.values(ARTICLES_BY_ID);

/** In display order. */
export const FAQ_ITEMS: readonly LibraryFaqItem[] = CATEGORY_IDS.flatMap(
  (categoryId) => FAQ_GROUPS[categoryId].items,
);

export function listCategoryArticles(categoryId: CategoryId): LibraryArticle[] {
  return ARTICLES.filter(({ category }) => category === categoryId);
}
