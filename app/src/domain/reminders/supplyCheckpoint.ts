import { z } from 'zod';

import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  localDateSchema,
  type LocalDate,
} from '../dates/localDate';

/** Correcting a dose discards the checkpoints that cover it, and most corrections are this recent. */
const CORRECTION_DAY_COUNT = 7;

/** A cached subtotal, so that an old count does not require reading every dose since. */
export const supplyCheckpointSchema = z.object({
  countId: z.string().min(1),
  /** The last day of a month. */
  endDate: localDateSchema,
  /** The doses up to `endDate` that are deducted from the count. */
  takenCount: z.int().min(0),
});
export type SupplyCheckpoint = z.infer<typeof supplyCheckpointSchema>;

/** Returns the latest end of a month that is more than CORRECTION_DAY_COUNT days before `today`. */
export function getCheckpointDate(today: LocalDate): LocalDate {
  const openMonth = getMonth(addDays(today, -CORRECTION_DAY_COUNT));
  return getMonthRange(addMonths(openMonth, -1)).endDate;
}
