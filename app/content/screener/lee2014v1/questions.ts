import { WAIST, WEEKLY_ALCOHOL } from '@/domain/screener/quantities';
import type { Question } from '@/domain/screener/questionnaire';
import { AGE, HEIGHT, WEIGHT } from '@/domain/units/bodyQuantities';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export const QUESTIONS: readonly Question[] = [
  {
    id: 'sex',
    type: 'choice',
    prompt: 'Which sex should the score use?',
    summaryLabel: 'Sex used for the score',
    hint: 'The study behind this score only has female and male versions. If neither fits you, or you would rather not say, we work out both and show the higher one.',
    options: [
      { value: 'female', label: 'Female' },
      { value: 'male', label: 'Male' },
      { value: 'unspecified', label: 'Work out both' },
    ],
  },
  {
    id: 'ageYears',
    type: 'number',
    prompt: 'How old are you?',
    summaryLabel: 'Age',
    quantity: AGE,
  },
  {
    id: 'heightCm',
    type: 'number',
    prompt: 'How tall are you?',
    summaryLabel: 'Height',
    quantity: HEIGHT,
  },
  {
    id: 'weightKg',
    type: 'number',
    prompt: 'How much do you weigh?',
    summaryLabel: 'Weight',
    hint: 'Your height and weight give your body mass index (BMI).',
    quantity: WEIGHT,
  },
  {
    id: 'waistCm',
    type: 'number',
    prompt: 'What does your waist measure?',
    summaryLabel: 'Waist',
    hint: 'Use a tape measure. Your clothes size is often smaller than your waist.',
    guide: {
      title: 'How to measure your waist',
      items: [
        'Stand up and find the bottom of your ribs and the top of your hips.',
        'Wrap the tape around your bare skin, halfway between the two.',
        'Keep the tape level and snug, without pulling it tight.',
        'Breathe out normally, then read the number.',
      ],
    },
    quantity: WAIST,
  },
  {
    id: 'hasDiabetes',
    type: 'choice',
    prompt: 'Do you have diabetes?',
    summaryLabel: 'Diabetes',
    hint: 'Answer yes if a clinician has diagnosed it, even if it is well controlled.',
    options: YES_NO_OPTIONS,
  },
  {
    id: 'hasDyslipidemia',
    type: 'choice',
    prompt: 'Have you been told that your cholesterol or triglycerides are abnormal?',
    summaryLabel: 'Abnormal cholesterol or triglycerides',
    hint: 'These are fats in your blood. Answer yes if you take medicine because they were high.',
    options: YES_NO_OPTIONS,
  },
  {
    id: 'exercisesRegularly',
    type: 'choice',
    prompt: 'Do you exercise for 30 minutes or more, at least twice a week?',
    summaryLabel: 'Regular exercise',
    hint: 'Think of a usual week.',
    options: YES_NO_OPTIONS,
  },
  {
    id: 'drinksAlcohol',
    type: 'choice',
    prompt: 'Do you drink alcohol?',
    summaryLabel: 'Drinks alcohol',
    hint: 'Answer yes even if you only drink now and then.',
    options: YES_NO_OPTIONS,
  },
  {
    id: 'weeklyAlcoholUnits',
    type: 'number',
    prompt: 'How many units do you drink in a usual week?',
    summaryLabel: 'Alcohol in a usual week',
    hint: 'An estimate is fine. The amount adds no points, but shows whether the score suits you.',
    guide: {
      title: 'Units in common drinks',
      items: [
        'A pint of 4% beer (568 ml) is 2.3 units.',
        'A medium glass of 12% wine (175 ml) is 2.1 units.',
        'A single measure of spirits (25 ml) is 1 unit.',
        'A US standard drink is about 1.8 units.',
      ],
    },
    quantity: WEEKLY_ALCOHOL,
    skipCondition: { questionId: 'drinksAlcohol', value: false },
  },
  {
    id: 'isPastMenopause',
    type: 'choice',
    prompt: 'Have you been through the menopause?',
    summaryLabel: 'Past the menopause',
    options: [
      { value: true, label: 'Yes' },
      { value: false, label: 'No, or it does not apply to me' },
    ],
    skipCondition: { questionId: 'sex', value: 'male' },
  },
];
