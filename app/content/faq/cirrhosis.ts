import type { FaqGroup } from './faqGroup';

export const CIRRHOSIS_FAQ: FaqGroup = {
  items: [
    {
      id: 'cirrhosis-outlook',
      question: 'Can I live well with cirrhosis?',
      answer:
        'Many people do, for years. It depends on how well your liver is still working, and whether the cause can be treated. Avoiding alcohol, eating enough and going to your check-ups all help. Your liver team can tell you what to expect in your own case.',
      articleId: 'living-with-cirrhosis',
    },
    {
      id: 'cirrhosis-emergency',
      question: 'When is cirrhosis an emergency?',
      answer:
        'Call your emergency number if you vomit blood, have black poo that looks like tar, or become confused or very drowsy. Do the same for a fever, tummy pain or shortness of breath. Do not drive yourself, and do not wait for a reply in chat.',
      articleId: 'living-with-cirrhosis',
    },
    {
      id: 'six-month-scan',
      question: 'Why do I need a scan every six months?',
      answer:
        'Cirrhosis raises the risk of liver cancer, which often has no symptoms at first. A regular scan and blood test aim to find it early, when it is easier to treat. Being invited does not mean that your doctor thinks you have it.',
      articleId: 'living-with-cirrhosis',
    },
    {
      id: 'bedtime-snack',
      question: 'Why should I have a snack before bed?',
      answer:
        'A liver with cirrhosis stores less energy, so overnight your body may break down muscle for fuel. A late snack shortens that gap. Try porridge, yoghurt with a banana, or toast and a glass of milk.',
      articleId: 'eating-with-cirrhosis',
    },
    {
      id: 'quick-weight-gain',
      question: 'Why has my weight gone up so quickly?',
      answer:
        'If you have cirrhosis, a quick gain can be fluid collecting in your tummy or legs. Contact your care team today. Do not change your water tablets yourself. If you also have a fever, tummy pain or shortness of breath, call your emergency number.',
      articleId: 'fluid-build-up',
    },
  ],
  reviewedOn: null,
};
