import { addQuarters } from 'date-fns/addQuarters';

import { toInstant, toLocalDate, type LocalDate } from '../dates/localDate';

export type ReviewStatus = 'current' | 'unreviewed' | 'expired' | 'futureDated';

/** A review expires on the day after the same date three months later. */
export function getReviewStatus(reviewedOn: LocalDate | null, today: LocalDate): ReviewStatus {
  if (reviewedOn === null) return 'unreviewed';
  if (reviewedOn > today) return 'futureDated';
  const dueDate = toLocalDate(addQuarters(toInstant(reviewedOn, '12:00'), 1));
  return today > dueDate ? 'expired' : 'current';
}
