import type { Questionnaire } from '@/domain/screener/questionnaire';

import { QUESTIONS } from './questions';
import { SCORING } from './scoring';

export const LEE_2014_V1: Questionnaire = {
  version: 'lee-2014-v1',
  versionLabel: 'Lee 2014, version 1',
  title: 'Fatty liver risk',
  introduction: 'A few questions estimate your chance of having extra fat in your liver.',
  questions: QUESTIONS,
  scoring: SCORING,
  bandTexts: {
    low: {
      label: 'Low',
      tone: 'success',
      explanation: 'Your answers suggest a lower chance of fatty liver. They cannot rule it out.',
      advice:
        'Keep up the habits that help, such as staying active and eating well. If you have symptoms or a liver condition, follow your clinician’s advice whatever this score says.',
    },
    moderate: {
      label: 'Moderate',
      tone: 'warning',
      explanation:
        'You have some risk factors for fatty liver, but your score is below the level that the study counted as high risk.',
      advice:
        'Regular activity, less alcohol and a healthy weight all help. At your next check-up, ask whether a liver blood test would be useful.',
    },
    high: {
      label: 'High',
      tone: 'danger',
      explanation:
        'Your answers suggest a higher chance of fatty liver. This is a common result, and it does not mean that your liver is damaged. Liver fat often improves with changes to food and activity.',
      advice:
        'Ask your clinician for a routine blood test that includes ALT, AST and platelets. With those results, the FIB-4 calculator can estimate your chance of liver scarring.',
    },
  },
  caveats: {
    alcoholAboveStudyLimit: {
      title: 'This score may not suit the amount you drink',
      text: 'It was not validated in men who drink more than 17.5 units (140 g) a week, or women who drink more than 8.75 units (70 g). Your drinking is a reason in itself to ask for a liver check, whatever your score. If you drink heavily most days, get medical advice before you stop.',
      linksToWarningSigns: true,
    },
    scoredWithBothTables: {
      title: 'We worked out both versions',
      text: 'This is the higher of the female and male scores. That is Sorrel’s own cautious approach, and the study did not test it. A clinician can take your own history into account.',
      linksToWarningSigns: false,
    },
  },
  limitations: {
    title: 'About this score',
    items: [
      'The study counts 8 or more as high risk. Dividing lower scores into low (0 to 4) and moderate (5 to 7) is Sorrel’s own choice.',
      'It was developed and tested in Korean adults. In Western countries, most adults score high.',
      'It estimates liver fat only. It cannot detect scarring, hepatitis or harm from alcohol.',
    ],
  },
  hepatitisTesting: {
    title: 'Have you had a hepatitis B and C test?',
    introduction:
      'This is not part of your score. US guidance recommends a blood test for both at least once for every adult, and in each pregnancy. Advice differs between countries. A test matters most if any of these apply to you.',
    lists: [
      {
        title: 'Hepatitis B and C',
        items: [
          'You have ever injected drugs',
          'You have HIV',
          'You have had kidney dialysis',
          'Your ALT or AST stays raised without a known cause',
        ],
      },
      {
        title: 'Hepatitis B',
        items: [
          'You were born where hepatitis B is common, or your parents were and you were not vaccinated',
          'You have had hepatitis C',
          'You have had a sexually transmitted infection or several sexual partners',
          'You are a man who has sex with men',
          'You have spent time in prison',
          'You have treatment that weakens your immune system',
        ],
      },
      {
        title: 'Hepatitis C',
        items: [
          'You were given blood or an organ before July 1992, or a clotting factor before 1987 (these are US dates)',
          'You have been injured by a used needle',
          'Your mother had hepatitis C when you were born',
        ],
      },
    ],
    source: 'US Centers for Disease Control and Prevention',
  },
  source: {
    citation: 'Lee YH et al. PLoS One 2014;9(9):e107584',
    url: 'https://journals.plos.org/plosone/article?id=10.1371/journal.pone.0107584',
  },
  reviewedOn: null,
};
