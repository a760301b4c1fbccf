import type { FaqGroup } from './faqGroup';

export const ACTIVITY_FAQ: FaqGroup = {
  items: [
    {
      id: 'how-much-exercise',
      question: 'How much exercise do I need?',
      answer:
        'Aim for at least a hundred and fifty minutes of moderate activity a week. That could be a brisk half-hour walk on five days. Work your muscles on at least two days as well. If that is too much for now, any amount is better than none.',
      articleId: 'how-much-activity',
    },
    {
      id: 'is-walking-enough',
      question: 'Is walking enough?',
      answer:
        'Brisk walking is a very good choice. Go fast enough to feel warm and breathe harder, while still being able to talk. Shorter walks add up. Try to add something for your muscles twice a week, such as carrying shopping or digging the garden.',
      articleId: 'how-much-activity',
    },
    {
      id: 'exercise-without-weight-loss',
      question: 'Is exercise worth it if I don’t lose weight?',
      answer:
        'Yes. Being active helps your body use up sugar and fat, so less is stored in your liver. It is also good for your heart, sleep and mood. None of that has to show on the scales, so keep going.',
      articleId: 'how-much-activity',
    },
    {
      id: 'too-tired-to-exercise',
      question: 'What if I am too tired to exercise?',
      answer:
        'Start with something that you could manage on a bad day, such as a short stroll or marching your feet in a chair. Pick the time when you have most energy, and stop before you are worn out. Tell your doctor if the tiredness does not lift.',
      articleId: 'getting-started-with-activity',
    },
  ],
  reviewedOn: null,
};
