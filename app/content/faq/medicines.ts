import type { FaqGroup } from './faqGroup';

export const MEDICINES_FAQ: FaqGroup = {
  items: [
    {
      id: 'can-i-take-paracetamol',
      question: 'Can I take paracetamol?',
      answer:
        'Usually, yes, at the right dose. Most adults can take up to one gram at a time, at least four hours apart, and no more than four grams in twenty-four hours. With cirrhosis, take no more than two grams in twenty-four hours. Cold and flu remedies often contain it too, and they count. If you have any liver condition or drink heavily, check your dose with a pharmacist.',
      articleId: 'painkillers',
    },
    {
      id: 'too-much-paracetamol',
      question: 'What if I have taken too much paracetamol?',
      answer:
        'Call your emergency number or go to an emergency department now, even if you feel well. Liver damage may cause no symptoms at first, and treatment works best when it starts early. Take the packet with you. Do not wait for a reply in chat.',
      articleId: 'painkillers',
    },
    {
      id: 'can-i-take-ibuprofen',
      question: 'Can I take ibuprofen?',
      answer:
        'If you have cirrhosis, avoid it unless your liver team agrees. It can harm your kidneys and cause bleeding in your stomach. The same goes for naproxen. With any other liver condition, ask a pharmacist first.',
      articleId: 'painkillers',
    },
    {
      id: 'does-milk-thistle-work',
      question: 'Does milk thistle help the liver?',
      answer:
        'There is no evidence that it treats cirrhosis, and it should never replace your treatment or check-ups. If you would still like to try it, show the pack to your doctor or pharmacist first.',
      articleId: 'supplements',
    },
    {
      id: 'is-turmeric-safe',
      question: 'Is turmeric safe for my liver?',
      answer:
        'The amount used in cooking is fine for most people. Turmeric supplements are much stronger, and have been linked to liver damage. Ask your doctor before taking one. If your skin or eyes turn yellow, stop taking it and get medical advice today.',
      articleId: 'supplements',
    },
    {
      id: 'liver-detox',
      question: 'Do I need a liver detox?',
      answer:
        'No. Your liver does not need cleaning, and some detox products contain herbs that can harm it. What helps is less alcohol, regular activity and a healthy weight.',
      articleId: 'supplements',
    },
  ],
  reviewedOn: null,
};
