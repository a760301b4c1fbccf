import type { BmiBand } from '@/domain/calculators/bmi';
import type { CalculatorKind, Score } from '@/domain/calculators/calculation';
import type { CautionId } from '@/domain/calculators/cautions';
import type { FibrosisBand } from '@/domain/calculators/fibrosisBand';
import type { LocalDate } from '@/domain/dates/localDate';

/** The date of a clinician's sign-off on this file, or null if there is none. */
export const CALCULATOR_TEXTS_REVIEWED_ON: LocalDate | null = null;

export const CALCULATOR_TEXTS: Record<
  CalculatorKind,
  { name: string; summary: string; introduction: string }
> = {
  fib4: {
    name: 'FIB-4',
    summary: 'Your chance of liver scarring',
    introduction:
      'FIB-4 estimates the chance of advanced liver scarring. Copy all three values from the same blood test.',
  },
  apri: {
    name: 'APRI',
    summary: 'For hepatitis B and C',
    introduction:
      'APRI estimates the chance of liver scarring, mainly in hepatitis B and C. Copy the values from the same blood test.',
  },
  bmi: {
    name: 'BMI',
    summary: 'Your weight for your height',
    introduction:
      'Body mass index (BMI) compares your weight with your height. Extra weight raises the chance of fatty liver.',
  },
};

export const BAND_LABELS: Record<FibrosisBand | BmiBand, string> = {
  low: 'Low',
  indeterminate: 'Indeterminate',
  high: 'High',
  underweight: 'Underweight',
  normal: 'Healthy weight',
  overweight: 'Overweight',
  obese: 'Obesity range',
};

interface BandText {
  explanation: string;
  questions: string[];
}

const FIB4_BAND_TEXTS: Record<FibrosisBand, BandText> = {
  low: {
    explanation:
      'The chance of advanced liver scarring is low. Your doctor can tell you when to check again.',
    questions: ['When should I repeat this blood test?', 'Do I have other risks for my liver?'],
  },
  indeterminate: {
    explanation:
      'This score can’t tell whether your liver is scarred. The usual next step is a scan or another blood test.',
    questions: [
      'Should I have a liver stiffness scan or an ELF blood test?',
      'Could something else have raised my score?',
    ],
  },
  high: {
    explanation:
      'The chance of advanced liver scarring is raised. This isn’t a diagnosis, but book a visit with your doctor soon.',
    questions: [
      'Should I see a liver specialist?',
      'Which tests would confirm this?',
      'Are my medicines safe for my liver?',
    ],
  },
};

const APRI_BAND_TEXTS: Record<FibrosisBand, BandText> = {
  low: {
    explanation: 'The chance of significant liver scarring is low.',
    questions: ['When should I repeat this blood test?', 'Do I need any other liver tests?'],
  },
  indeterminate: {
    explanation:
      'This score can’t tell whether your liver is scarred. A scan or another blood test can give a clearer answer.',
    questions: [
      'Should I have a liver stiffness scan?',
      'Have I been tested for hepatitis B and C?',
    ],
  },
  high: {
    explanation:
      'The chance of significant liver scarring is raised. This isn’t a diagnosis, but book a visit with your doctor soon.',
    questions: [
      'Should I see a liver specialist?',
      'Which tests would confirm this?',
      'Have I been tested for hepatitis B and C?',
    ],
  },
};

const BMI_BAND_TEXTS: Record<BmiBand, BandText> = {
  underweight: {
    explanation:
      'Your weight is low for your height. Tell your doctor, especially if you lost weight without trying.',
    questions: ['Am I eating enough protein and energy?', 'Should I see a dietitian?'],
  },
  normal: {
    explanation:
      'Your weight is in the healthy range for your height. Fatty liver is less common here, but still possible.',
    questions: ['Do I have other risks for my liver?'],
  },
  overweight: {
    explanation:
      'Your weight is above the healthy range. If you have fatty liver, losing 5% of your weight can reduce the fat.',
    questions: ['Should I have a liver blood test?', 'What is a safe weight goal for me?'],
  },
  obese: {
    explanation:
      'At this weight, fatty liver is more likely. Losing 5% can reduce liver fat, and 7 to 10% can help more.',
    questions: [
      'Should I have a liver blood test and a FIB-4 score?',
      'What support is there to lose weight safely?',
    ],
  },
};

export function getBandText(score: Score): BandText {
  if (score.kind === 'bmi') return BMI_BAND_TEXTS[score.band];
  return (score.kind === 'fib4' ? FIB4_BAND_TEXTS : APRI_BAND_TEXTS)[score.band];
}

export const CAUTION_TEXTS: Record<CautionId, { title: string; body: string }> = {
  veryHighEnzyme: {
    title: 'Contact a doctor today',
    body: 'An AST or ALT above 400 U/L needs prompt medical advice, whatever the score says.',
  },
  under35: {
    title: 'Unreliable under 35',
    body: 'FIB-4 often misses scarring at your age. Don’t rely on this score alone.',
  },
  over65: {
    title: 'Adjusted for your age',
    body: 'FIB-4 rises with age, so over 65 a score below 2.00 counts as low.',
  },
  hepatitisB: {
    title: 'If you have hepatitis B',
    body: 'Show your doctor any score above 0.5, because it can be a reason to start treatment.',
  },
  lowScore: {
    title: 'A low score can miss disease',
    body: 'It never overrides a diagnosis, a scan or symptoms. Keep to the plan your doctor gave you.',
  },
  acuteIllness: {
    title: 'Unwell on the day of the test?',
    body: 'The score is unreliable during a sudden illness. Ask whether to repeat the test when you are better.',
  },
  bmiLimits: {
    title: 'BMI is a rough guide',
    body: 'It can’t tell fat from muscle or fluid, and doesn’t apply in pregnancy. For Asian and Black adults, risk rises from a BMI of 23.',
  },
};
