import { labUnitIdsSchema, listImplausibleValues } from './labFields';

test.each([
  [{ ast: 'ukat/L', bilirubin: 'mg/dL' }, true],
  [{ ast: 'mg/dL' }, false],
  [{ constructor: 'U/L' }, false],
])('labUnitIdsSchema accepts %j: %s', (unitIds, expected) => {
  expect(labUnitIdsSchema.safeParse(unitIds).success).toBe(expected);
});

test.each([
  [{ plateletCount: 20, ast: 5, alt: null }, []],
  [{ plateletCount: 19.9 }, ['Platelets 19.9 ×10⁹/L']],
  [{ alt: 4.9 }, ['ALT 4.9 U/L']],
])('listImplausibleValues(%j) returns %j', (values, expected) => {
  expect(listImplausibleValues(values)).toEqual(expected);
});
