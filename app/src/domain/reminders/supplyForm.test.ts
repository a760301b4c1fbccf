import { countFormSchema, refillFormSchema } from './supplyForm';

test('countFormSchema accepts an empty supply, a decimal comma and spaces', () => {
  expect(countFormSchema.parse({ unit: 'tablet', quantity: '0', amountPerDose: ' 0,5 ' })).toEqual({
    unit: 'tablet',
    quantity: 0,
    amountPerDose: 0.5,
  });
});

test.each([
  ['', 'Enter a number from 0.25 to 9999.'],
  ['0', 'Enter a number from 0.25 to 9999.'],
  ['-5', 'Enter a number from 0.25 to 9999.'],
  ['10000', 'Enter a number from 0.25 to 9999.'],
  ['1.3', 'Use a whole number, a half (0.5) or a quarter (0.25).'],
])('refillFormSchema rejects the quantity "%s"', (quantity, expected) => {
  expect(refillFormSchema.safeParse({ quantity }).error?.issues[0]?.message).toBe(expected);
});
