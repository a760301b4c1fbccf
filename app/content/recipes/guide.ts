import { SERVING_LIMITS } from '@/domain/recipes/nutrition';

/** The date (YYYY-MM-DD) on which a dietitian signed the guide off, or null while none has. */
export const RECIPE_GUIDE_REVIEWED_ON: string | null = null;

export const GUIDE_TITLE = 'The Sorrel recipe guide';

/** The recipe that opens without Pro. */
export const SAMPLE_RECIPE_ID = 'lemon-and-dill-salmon-traybake';

export const REVIEW_NOTE =
  RECIPE_GUIDE_REVIEWED_ON === null
    ? 'These recipes have not been reviewed by a dietitian or test-cooked.'
    : 'These recipes have been reviewed by a dietitian, but not test-cooked.';

export const NUTRITION_NOTE = 'Nutrition is an estimate, worked out from USDA food data.';

export const ALLERGEN_ADVICE = 'Brands differ, so check the labels.';

export const CIRRHOSIS_ADVICE =
  'If you have cirrhosis, you may need more protein and energy than these portions give. Ask your liver team or a dietitian.';

export const GUIDE_LIMIT_TEXTS = [
  `At most ${SERVING_LIMITS.saltGrams} g of salt in a serving`,
  `At most ${SERVING_LIMITS.saturatedFatGrams} g of saturated fat in a serving`,
  `At most ${SERVING_LIMITS.addedSugarGrams} g of added sugar in a serving`,
  'No alcoholic drinks, shellfish or grapefruit',
];

export interface GuideSection {
  title: string;
  paragraphs: string[];
}

export const GUIDE_SECTIONS: GuideSection[] = [
  {
    title: 'The idea',
    paragraphs: [
      'People with fatty liver are advised to eat in a Mediterranean style, with less saturated fat and added sugar. These recipes take that pattern round the world: vegetables, beans, whole grains, fish and olive oil, with herbs, spices and lemon for flavour.',
      'No single food or recipe treats liver disease. The limits on each serving are Sorrel’s own.',
    ],
  },
  {
    title: 'If you have cirrhosis',
    paragraphs: [
      'You may need more protein and energy than these portions give. The usual advice is 1.2 to 1.5 g of protein a day for each kilogram that you weigh, with something to eat every 3 to 4 hours and a snack late in the evening.',
      'If you have fluid in your tummy (ascites), you may be asked to keep to 5 g of salt a day. If you have a fluid limit, ask how to count soups. Your liver team’s advice comes before this guide.',
    ],
  },
  {
    title: 'Cooking safely',
    paragraphs: [
      'Cook chicken and turkey to 75°C, fish until it is opaque and eggs until they are set. Wash your hands and boards after handling them raw. Choose pasteurised milk and soft cheese, and never eat raw shellfish.',
      'Chill leftovers within 2 hours, eat them within 2 days and reheat them once, until steaming. Chill rice within 1 hour and eat it within a day.',
    ],
  },
  {
    title: 'Weights and measures',
    paragraphs: [
      'Weights are for the part that you eat, after peeling or draining. Spoons are level: a teaspoon is 5 ml and a tablespoon is 15 ml. Boil pasta, rice and vegetables in unsalted water. Tins with added salt will raise the salt figure.',
      'Honey and maple syrup count as added sugar, at their full weight. A plus sign after fibre means that one ingredient has no figure for it. Soy sauce, miso and vinegar are fermented and can hold a trace of alcohol.',
    ],
  },
];
