import type { FaqGroup } from './faqGroup';

export const TESTS_FAQ: FaqGroup = {
  items: [
    {
      id: 'raised-liver-enzymes',
      question: 'My liver enzymes are high. Should I worry?',
      answer:
        'A raised result is common, and it is not a diagnosis. Fatty liver, alcohol, medicines or a recent infection can all cause it. Ask your doctor to look into why. Get advice today if an enzyme is above four hundred units per litre, you feel very unwell, or your skin or eyes turn yellow.',
      articleId: 'liver-blood-tests',
    },
    {
      id: 'raised-result-and-cancer',
      question: 'Does a raised result mean I have cancer?',
      answer:
        'A routine liver blood test cannot diagnose cancer. Common reasons for a raised result are fatty liver, alcohol, medicines and infections. Your doctor will look for the cause. Tell them what you are afraid of, and mention it if you are losing weight without trying.',
      articleId: 'liver-blood-tests',
    },
    {
      id: 'normal-blood-test',
      question: 'Does a normal blood test mean my liver is healthy?',
      answer:
        'It is a good sign, but it is not proof. Some people have fat or scarring in their liver with normal results. If you have diabetes, are overweight or drink heavily, ask whether you need a check for scarring.',
      articleId: 'liver-blood-tests',
    },
    {
      id: 'what-is-fib-4',
      question: 'What is a FIB-4 score?',
      answer:
        'It is an estimate of your chance of advanced liver scarring. It uses your age and three results from a routine blood test. Doctors use it to decide who needs more tests. It cannot give you a diagnosis or a stage.',
      articleId: 'fib-4',
    },
    {
      id: 'indeterminate-score',
      question: 'What does an indeterminate score mean?',
      answer:
        'It means that the score cannot tell whether your liver is scarred. It does not mean that you have moderate damage. The usual next step is a painless scan, or another blood test. Book a routine visit with your doctor to ask about it.',
      articleId: 'fib-4',
    },
    {
      id: 'high-fib-4',
      question: 'Does a high FIB-4 mean I have cirrhosis?',
      answer:
        'Not on its own. It means that advanced scarring is more likely, and that you need more tests to find out. Some people with a high score turn out not to have it. Book a visit with your doctor soon, and ask about seeing a liver specialist.',
      articleId: 'fib-4',
    },
    {
      id: 'apri-and-fib-4-disagree',
      question: 'Why do my two liver scores disagree?',
      answer:
        'They are worked out differently. One includes your age and an extra liver enzyme, and the other does not. Both are only estimates, so it is common for them to differ. Show both to your doctor. A liver stiffness scan can give a clearer answer.',
      articleId: 'apri',
    },
    {
      id: 'does-a-scan-hurt',
      question: 'Does a liver stiffness scan hurt?',
      answer:
        'It should not hurt. You lie on your back while a small probe rests between your ribs, and you feel some light taps. It usually takes five to ten minutes. You may be asked not to eat for a few hours first.',
      articleId: 'liver-scans',
    },
  ],
  reviewedOn: null,
};
