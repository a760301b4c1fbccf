import type { LocalDate } from '@/domain/dates/localDate';
import type { FlagId } from '@/domain/measurements/flags';

interface FlagText {
  title: string;
  /** What the flag means. */
  explanation: string;
  /** What to do next. */
  advice: string;
}

export interface FlagTexts {
  byFlagId: Record<FlagId, FlagText>;
  /** Shown with a weekly alcohol total that has no flag. */
  unflaggedAlcoholNote: string;
  /** The date of a clinician's sign-off, or null if there is none. */
  reviewedOn: LocalDate | null;
}

export const FLAG_TEXTS: FlagTexts = {
  byFlagId: {
    bpElevated: {
      title: 'This reading is elevated',
      explanation:
        'The top number is 140 or more, or the bottom number is 90 or more. One reading does not mean that you have high blood pressure.',
      advice:
        'Measure again when you are rested. If your readings stay at this level, talk to your clinician.',
    },
    bpVeryHigh: {
      title: 'This reading is very high',
      explanation: 'The top number is 180 or more, or the bottom number is 120 or more.',
      advice:
        'Sit quietly for 2 minutes and measure again. If it is still this high, contact a clinician straight away. Call your emergency number if you also have chest or back pain, breathlessness, numbness, weakness, or changes to your sight or speech.',
    },
    glucoseHigh: {
      title: 'This reading is high',
      explanation:
        'It is above 11.1 mmol/L, which is 200 mg/dL or more. Food, illness and some medicines can raise glucose.',
      advice:
        'If you have a diabetes care plan, follow it. Talk to your clinician if this is new for you or keeps happening, and do so today if you feel unwell. Get emergency care if you also have vomiting, tummy pain, fast breathing or drowsiness.',
    },
    glucoseLow: {
      title: 'This reading is low',
      explanation: 'It is below 3.9 mmol/L (70 mg/dL).',
      advice:
        'Have 15 to 20 g of fast-acting sugar now, such as glucose tablets or fruit juice. Check again after 15 minutes, and repeat if it is still low. Tell your clinician if this keeps happening.',
    },
    glucoseVeryLow: {
      title: 'This reading is very low',
      explanation: 'It is below 3.0 mmol/L (54 mg/dL) and needs treating at once.',
      advice:
        'Have 15 to 20 g of fast-acting sugar now, such as glucose tablets or fruit juice, and check again after 15 minutes. Call your emergency number if you are confused, need help to treat it, or it does not come up.',
    },
    weightLoss: {
      title: 'Your weight is down more than 5% within 30 days',
      explanation: 'That is a quick change, even if you are trying to lose weight.',
      advice: 'Talk to your clinician, especially if you did not plan it.',
    },
    weightGain: {
      title: 'Your weight is up more than 5% within 30 days',
      explanation: 'A change like this can come from food, activity, medicines or fluid.',
      advice: 'Talk to your clinician, especially if your tummy or ankles are swollen.',
    },
    weightRapidGain: {
      title: 'Your weight has gone up quickly',
      explanation:
        'You have gained 2.3 kg (about 5 lb) or more within 7 days. In people with cirrhosis, this can be a build-up of fluid.',
      advice:
        'Weigh yourself again to be sure. If you have cirrhosis, or your tummy or ankles are swollen, contact your care team today.',
    },
    alcoholHigh: {
      title: 'More than 14 units in 7 days',
      explanation:
        'Regularly drinking this much raises the risk of liver damage. 14 units is about 8 US standard drinks.',
      advice:
        'Cutting down helps, and your clinician can support you. If you drink heavily most days, or shake or sweat without a drink, do not stop suddenly. Get medical advice first.',
    },
  },
  unflaggedAlcoholNote:
    'Any amount of alcohol carries some risk, and less is better for your liver. If you have cirrhosis or significant liver scarring, the advice is not to drink at all.',
  reviewedOn: null,
};
