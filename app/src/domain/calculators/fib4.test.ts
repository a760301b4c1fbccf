import { calculateFib4 } from './fib4';

test('calculateFib4 returns 1.67 for age 50, AST 40, ALT 36 and 200 platelets', () => {
  expect(calculateFib4({ ageYears: 50, ast: 40, alt: 36, plateletCount: 200 })).toEqual({
    value: expect.closeTo(1.6667, 4),
    band: 'indeterminate',
  });
});

test.each([
  { value: '1.299', ageYears: 50, ast: 25.98, alt: 25, plateletCount: 200, band: 'low' },
  { value: '1.30', ageYears: 50, ast: 26, alt: 25, plateletCount: 200, band: 'indeterminate' },
  { value: '2.67', ageYears: 50, ast: 53.4, alt: 25, plateletCount: 200, band: 'indeterminate' },
  { value: '2.671', ageYears: 50, ast: 53.42, alt: 25, plateletCount: 200, band: 'high' },
  { value: '1.30', ageYears: 65, ast: 20, alt: 25, plateletCount: 200, band: 'indeterminate' },
  { value: '1.32', ageYears: 66, ast: 20, alt: 25, plateletCount: 200, band: 'low' },
  { value: '1.993', ageYears: 66, ast: 30.2, alt: 25, plateletCount: 200, band: 'low' },
  { value: '2.00', ageYears: 66, ast: 30, alt: 25, plateletCount: 198, band: 'indeterminate' },
  { value: '2.67', ageYears: 66, ast: 40.05, alt: 25, plateletCount: 198, band: 'indeterminate' },
  { value: '2.673', ageYears: 66, ast: 40.1, alt: 25, plateletCount: 198, band: 'high' },
])('FIB-4 $value at age $ageYears is $band', ({ band, ...inputs }) => {
  expect(calculateFib4(inputs).band).toBe(band);
});
