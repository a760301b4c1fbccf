import { z } from 'zod';

import { timestampSchema } from '../records/record';

/** The device's UTC offset at one instant. */
export const timeZoneSampleSchema = z.object({ at: timestampSchema, offsetMinutes: z.number() });
export type TimeZoneSample = z.infer<typeof timeZoneSampleSchema>;

export function sampleTimeZone(now: Date): TimeZoneSample {
  return { at: now.toISOString(), offsetMinutes: now.getTimezoneOffset() };
}

/** Compares the offsets of one instant, so a daylight-saving transition is not a change. */
export function hasTimeZoneChanged({ at, offsetMinutes }: TimeZoneSample): boolean {
  return new Date(at).getTimezoneOffset() !== offsetMinutes;
}
