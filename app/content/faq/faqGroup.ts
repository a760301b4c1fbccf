import type { LocalDate } from '@/domain/dates/localDate';
import type { FaqItem } from '@/domain/learn/faq';

import type { ArticleId } from '../articles.generated';

/** The questions of one category. */
export interface FaqGroup {
  items: readonly FaqItem<ArticleId>[];
  /** The date of a clinician's sign-off, or null if there is none. */
  reviewedOn: LocalDate | null;
}
