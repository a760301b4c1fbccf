import type { FaqGroup } from './faqGroup';

export const ALCOHOL_FAQ: FaqGroup = {
  items: [
    {
      id: 'safe-amount-of-alcohol',
      question: 'How much alcohol is safe?',
      answer:
        'No amount is free of risk. To keep the risk low, do not regularly drink more than fourteen units a week. If you drink that much, spread it over three days or more. If you have cirrhosis or significant scarring, the advice is not to drink at all. If you drink heavily, get medical advice before you stop.',
      articleId: 'alcohol-units',
    },
    {
      id: 'what-is-a-unit',
      question: 'What is a unit of alcohol?',
      answer:
        'One unit is ten millilitres of pure alcohol. That is a single small measure of spirits. A medium glass of wine, or a pint of ordinary beer, is a little over two units. Stronger drinks and bigger glasses hold more.',
      articleId: 'alcohol-units',
    },
    {
      id: 'stopping-suddenly',
      question: 'Is it safe to stop drinking suddenly?',
      answer:
        'Not if your body depends on alcohol. Withdrawal can be fatal. Get medical advice first if you drink heavily most days, have more than fifteen units a day, or shake or sweat without a drink. Call your emergency number if you have a fit, shake severely, become confused, or see or hear things that are not there.',
      articleId: 'cutting-down-safely',
    },
    {
      id: 'wine-or-spirits',
      question: 'Is wine kinder to my liver than spirits?',
      answer:
        'No. Wine, beer and spirits all contain the same alcohol. What matters is how much you have, and how often. A large glass of wine holds about as much as three single measures of spirits.',
      articleId: 'alcohol-and-your-liver',
    },
    {
      id: 'recovery-after-alcohol',
      question: 'Will my liver recover if I stop drinking?',
      answer:
        'It often can. Fat from alcohol can clear, and mild inflammation can heal. Cirrhosis is usually permanent, but stopping still prevents more damage and can help you live longer. If you drink heavily, ask a doctor to help you stop safely.',
      articleId: 'alcohol-and-your-liver',
    },
  ],
  reviewedOn: null,
};
