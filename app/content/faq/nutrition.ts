import type { FaqGroup } from './faqGroup';

export const NUTRITION_FAQ: FaqGroup = {
  items: [
    {
      id: 'best-diet',
      question: 'What is the best diet for my liver?',
      answer:
        'For fatty liver, guidelines recommend a Mediterranean way of eating. That means plenty of vegetables, beans, wholegrains and fish, with little added sugar or fatty meat. It works with food from any culture. If you have cirrhosis, your needs are different, so ask your liver team.',
      articleId: 'eating-well',
    },
    {
      id: 'foods-to-avoid',
      question: 'Which foods should I avoid?',
      answer:
        'Very few foods are ruled out. Cut down on sugary drinks, sweets, fried food and processed meat. If you have liver disease, do avoid raw oysters and other raw shellfish. They can cause a life-threatening infection.',
      articleId: 'eating-well',
    },
    {
      id: 'is-fruit-bad',
      question: 'Is the sugar in fruit bad for my liver?',
      answer:
        'Whole fruit is a good choice. It comes with fibre, and fills you up before you have had much sugar. Juice and smoothies are different, because it is easy to drink a lot quickly. The sugar to cut first is the kind added to drinks and snacks.',
      articleId: 'eating-well',
    },
    {
      id: 'how-much-weight',
      question: 'How much weight do I need to lose?',
      answer:
        'If you are overweight, five per cent is a good first goal. For someone who weighs ninety kilos, that is four and a half kilos. Losing ten per cent can halt or improve scarring. If you have cirrhosis, talk to your liver team before you try.',
      articleId: 'losing-weight',
    },
    {
      id: 'is-coffee-good',
      question: 'Is coffee good for my liver?',
      answer:
        'It may be. People who drink three or more cups a day tend to have less liver fat and scarring. But the studies cannot prove that coffee is the reason. Enjoy it if it suits you, and go easy on the sugar. You do not have to start.',
      articleId: 'coffee-and-drinks',
    },
    {
      id: 'how-much-water',
      question: 'Will drinking more water clean my liver?',
      answer:
        'No. Water is a good everyday drink, but having extra does not flush out fat or toxins. It helps most when it replaces sugary drinks or alcohol. If your care team has given you a fluid limit, keep to it.',
      articleId: 'coffee-and-drinks',
    },
  ],
  reviewedOn: null,
};
