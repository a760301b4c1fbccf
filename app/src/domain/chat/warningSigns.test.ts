import { mentionsWarningSign } from './warningSigns';

test.each([
  'I vomited blood this morning',
  'threw up something like coffee grounds',
  'My poo is BLACK',
  'Dad seems confused today',
  'the whites of my eyes are yellow',
  'I took too many paracetamol',
  'I think I overdosed',
  'I want to kill myself',
  'I want to  kill  myself',
  'I threw up this morning. There was blood in it.',
  'Just had a poo. It’s black!',
  "i don't want to live anymore",
  'i wanna die',
  'i took 30 paracetamol',
  'took the whole packet of paracetamol',
  'vommiting blood',
  'spitting up blood',
  'pooing black',
  'bleeding from my bottom',
])('"%s" mentions a warning sign', (text) => {
  expect(mentionsWarningSign(text)).toBe(true);
});

test.each([
  'Is black coffee all right?',
  'My stools are normal. Is black coffee all right?',
  'I was sick before my blood test',
  'I’m confused about my FIB-4',
  'Do I need the yellow fever vaccine?',
  'I took 2 paracetamol',
  'I took 20 mg of my medicine',
])('"%s" mentions no warning sign', (text) => {
  expect(mentionsWarningSign(text)).toBe(false);
});
