import { calculateApri } from './apri';

test.each([
  { ast: 80, plateletCount: 100, value: 2 },
  { ast: 38, plateletCount: 150, value: 0.63 },
  { ast: 160, plateletCount: 75, value: 5.33 },
])('AST $ast and $plateletCount platelets give APRI $value', ({ ast, plateletCount, value }) => {
  expect(calculateApri({ ast, astUpperLimit: 40, plateletCount }).value).toBeCloseTo(value, 2);
});

test.each([
  { value: '0.499', ast: 19.96, astUpperLimit: 40, plateletCount: 100, band: 'low' },
  { value: '0.5', ast: 20, astUpperLimit: 40, plateletCount: 100, band: 'indeterminate' },
  { value: '1.5', ast: 60, astUpperLimit: 40, plateletCount: 100, band: 'indeterminate' },
  { value: '1.501', ast: 60.04, astUpperLimit: 40, plateletCount: 100, band: 'high' },
])('APRI $value is $band', ({ band, ...inputs }) => {
  expect(calculateApri(inputs).band).toBe(band);
});

test('every integer input whose exact APRI is 0.5 or 1.5 is indeterminate', () => {
  const bands = new Set<string>();
  for (let plateletCount = 5; plateletCount <= 600; plateletCount += 5) {
    for (const ast of [plateletCount / 5, (3 * plateletCount) / 5]) {
      bands.add(calculateApri({ ast, astUpperLimit: 40, plateletCount }).band);
    }
  }
  expect([...bands]).toEqual(['indeterminate']);
});
