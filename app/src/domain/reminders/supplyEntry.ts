import { z } from 'zod';

import { compareIsoStrings, datedRecordSchema, timestampSchema } from '../records/record';

export const SUPPLY_UNITS = ['tablet', 'capsule', 'millilitre', 'sachet', 'dose'] as const;
export type SupplyUnit = (typeof SUPPLY_UNITS)[number];

const entryBaseSchema = datedRecordSchema.extend({
  reminderId: z.string().min(1),
  /** Orders the entries of a reminder. It increases even if the clock goes back. */
  createdAt: timestampSchema,
});

const countEntrySchema = entryBaseSchema.extend({
  kind: z.literal('count'),
  quantity: z.number().min(0),
  amountPerDose: z.number().positive(),
  unit: z.enum(SUPPLY_UNITS),
  countedAt: timestampSchema,
  /** The recent doses that were already taken at `countedAt`. A correction changes their `at`. */
  takenDoseKeys: z.array(z.string()),
});
export type CountEntry = z.infer<typeof countEntrySchema>;

/** What the user enters for a count. */
export type SupplyCount = Pick<CountEntry, 'quantity' | 'amountPerDose' | 'unit'>;

/**
 * A count sets the supply, a refill adds to it and a stop ends its tracking. Entries are immutable
 * and the remainder is never stored, so a last-write-wins merge loses no dose or refill.
 */
export const supplyEntrySchema = z.discriminatedUnion('kind', [
  countEntrySchema,
  entryBaseSchema.extend({ kind: z.literal('refill'), quantity: z.number().positive() }),
  entryBaseSchema.extend({ kind: z.literal('stop') }),
]);
export type SupplyEntry = z.infer<typeof supplyEntrySchema>;

/** Returns the entries of `reminderId`, oldest first, in the same order on every device. */
export function selectReminderEntries(entries: SupplyEntry[], reminderId: string): SupplyEntry[] {
  return entries
    .filter((entry) => entry.reminderId === reminderId)
    .sort(
      (first, second) =>
        compareIsoStrings(first.createdAt, second.createdAt) || (first.id < second.id ? -1 : 1),
    );
}
