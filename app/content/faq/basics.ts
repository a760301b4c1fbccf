import type { FaqGroup } from './faqGroup';

export const BASICS_FAQ: FaqGroup = {
  items: [
    {
      id: 'is-fatty-liver-serious',
      question: 'Is fatty liver serious?',
      answer:
        'For most people, it never causes serious liver damage. In a smaller number, the liver becomes inflamed and slowly scars. So the useful thing to find out is whether you have any scarring. Ask your doctor to check, starting with a routine blood test.',
      articleId: 'fatty-liver',
    },
    {
      id: 'can-fatty-liver-be-reversed',
      question: 'Can fatty liver be reversed?',
      answer:
        'Often, yes. If you are overweight, losing five per cent of your weight can reduce the fat in your liver. Losing more can calm inflammation and even improve scarring. Being active and drinking less alcohol help too.',
      articleId: 'fatty-liver',
    },
    {
      id: 'fatty-liver-when-slim',
      question: 'Can I have fatty liver if I am slim?',
      answer:
        'Yes. It is more common in people who are overweight, but slim people get it too. It is more likely if you have type two diabetes, high cholesterol or extra fat around your waist. Your doctor may also look for other causes.',
      articleId: 'fatty-liver',
    },
    {
      id: 'liver-disease-symptoms',
      question: 'What are the signs of liver disease?',
      answer:
        'Early on, there are often none. Later, you may feel tired, itchy or off your food. Get medical advice today if your skin or eyes turn yellow, or your tummy swells. Call your emergency number if you vomit blood, have black poo that looks like tar, or become confused or very drowsy.',
      articleId: 'what-your-liver-does',
    },
    {
      id: 'can-the-liver-heal',
      question: 'Can the liver heal itself?',
      answer:
        'Yes, up to a point. Once the cause of harm is removed, fat and inflammation often clear, and early scarring can improve. Severe scarring is usually permanent. Even then, treating the cause helps to stop it getting worse.',
      articleId: 'liver-scarring',
    },
    {
      id: 'fibrosis-or-cirrhosis',
      question: 'Is fibrosis the same as cirrhosis?',
      answer:
        'No. Fibrosis means any scarring of the liver, and it can be mild. Cirrhosis is the most severe stage. Many people with fibrosis never get cirrhosis, especially when the cause is found and treated.',
      articleId: 'liver-scarring',
    },
    {
      id: 'diabetes-and-the-liver',
      question: 'Does diabetes affect my liver?',
      answer:
        'It can. Type two diabetes makes fatty liver and scarring more likely. If you have both diabetes and fatty liver, guidelines suggest a check for scarring every one to two years. It only takes a routine blood test, so ask at your next review.',
      articleId: 'blood-pressure-and-glucose',
    },
  ],
  reviewedOn: null,
};
