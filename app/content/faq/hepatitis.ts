import type { FaqGroup } from './faqGroup';

export const HEPATITIS_FAQ: FaqGroup = {
  items: [
    {
      id: 'should-i-be-tested',
      question: 'Should I be tested for hepatitis?',
      answer:
        'If you never have been, it is worth asking. American guidance recommends that every adult is tested for hepatitis B and C at least once. You can have either for years without knowing. A routine liver blood test does not check for them, so ask for them by name.',
      articleId: 'hepatitis-tests-and-vaccines',
    },
    {
      id: 'which-vaccines',
      question: 'Which hepatitis vaccines are there?',
      answer:
        'There are vaccines for hepatitis A, and for hepatitis B. They can be given together. If you do not already have hepatitis B, its vaccine also protects against hepatitis D. There is no vaccine for hepatitis C. If you have a liver condition, ask your doctor which ones you need.',
      articleId: 'hepatitis-tests-and-vaccines',
    },
    {
      id: 'cure-for-hepatitis-b',
      question: 'Can hepatitis B be cured?',
      answer:
        'Most adults who catch it clear it on their own. Once it has become long term, medicine can control it but is not a cure. Treatment protects your liver, and many people stay well. Never stop the tablets without advice, because the virus can flare up.',
      articleId: 'hepatitis-b',
    },
    {
      id: 'passing-on-hepatitis-b',
      question: 'Can I give hepatitis B to my family?',
      answer:
        'You can, but not by hugging, coughing or sharing meals. It spreads through blood, through sex, and at birth. Your partner and the people you live with should be tested, and vaccinated if they need it. Do not share razors or toothbrushes.',
      articleId: 'hepatitis-b',
    },
    {
      id: 'cure-for-hepatitis-c',
      question: 'Can hepatitis C be cured?',
      answer:
        'Yes, nearly always. Most people take tablets for eight to twelve weeks, and more than ninety-five in every hundred are cured. If an older treatment did not work for you, ask your doctor again.',
      articleId: 'hepatitis-c',
    },
    {
      id: 'hepatitis-from-food',
      question: 'Can I catch hepatitis from food?',
      answer:
        'Yes. Two kinds, called A and E, can spread through food or water. Most people recover fully, but both can be more serious if you have liver disease. Wash your hands, cook pork thoroughly, and drink safe water when you travel.',
      articleId: 'hepatitis-e',
    },
  ],
  reviewedOn: null,
};
