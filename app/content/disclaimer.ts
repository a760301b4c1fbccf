import type { LocalDate } from '@/domain/dates/localDate';

/** The date of a clinician's sign-off on this file, or null if there is none. */
export const DISCLAIMER_REVIEWED_ON: LocalDate | null = null;

export const DISCLAIMER_LINE =
  'For education and self-management. Not a replacement for medical advice, diagnosis or treatment.';

export const DISCLAIMER_POINTS = {
  purpose: {
    title: 'Sorrel doesn’t diagnose',
    body: 'It helps you learn and keep track. It is not a replacement for medical advice, diagnosis or treatment.',
  },
  scores: {
    title: 'Scores are estimates',
    body: 'They can be wrong. Talk to your doctor before you change a medicine or treatment.',
  },
  emergencies: {
    title: 'Not for emergencies',
    body: 'If you vomit blood, pass black stools, or become confused or very drowsy, call your emergency number.',
  },
} as const;

export const WITHDRAWAL_WARNING = {
  title: 'Drink heavily most days?',
  body: 'Don’t stop suddenly: withdrawal can be fatal. Ask a doctor first if you drink more than 15 units (about 8 US drinks) a day, or get shakes, sweats, fits or hallucinations when you cut down.',
} as const;
