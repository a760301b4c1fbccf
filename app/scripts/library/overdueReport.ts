import type { LocalDate } from '@/domain/dates/localDate';
import { getReviewStatus } from '@/domain/learn/contentReview';

import type { ContentItem } from './contentInventory';

const KIND_COLUMN_WIDTH = 15;
const REASON_COLUMN_WIDTH = 26;

function getOverdueReason({ reviewedOn }: ContentItem, today: LocalDate): string | null {
  switch (getReviewStatus(reviewedOn, today)) {
    case 'current':
      return null;
    case 'unreviewed':
      return 'never reviewed';
    case 'expired':
      return `last reviewed ${reviewedOn}`;
    case 'futureDated':
      return `future date ${reviewedOn}`;
  }
}

/** Returns one line for each overdue item, then a total. */
export function formatOverdueReport(items: readonly ContentItem[], today: LocalDate): string {
  const lines = items.flatMap((item) => {
    const reason = getOverdueReason(item, today);
    if (reason === null) return [];
    return item.kind.padEnd(KIND_COLUMN_WIDTH) + reason.padEnd(REASON_COLUMN_WIDTH) + item.path;
  });
  return [...lines, `${lines.length} of ${items.length} items need a review on ${today}.`].join(
    '\n',
  );
}
