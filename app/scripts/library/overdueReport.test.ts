import { listContentItems } from './contentInventory';
import { formatOverdueReport } from './overdueReport';

test('the report lists only the overdue items', () => {
  const items = [
    { kind: 'Article', path: 'a.md', reviewedOn: null },
    { kind: 'Article', path: 'b.md', reviewedOn: '2027-01-01' },
    { kind: 'FAQ', path: 'c.ts', reviewedOn: '2026-06-01' },
  ];
  expect(formatOverdueReport(items, '2027-01-15').split('\n')).toEqual([
    'Article        never reviewed            a.md',
    'FAQ            last reviewed 2026-06-01  c.ts',
    '2 of 3 items need a review on 2027-01-15.',
  ]);
});

test('the inventory covers every kind of content', () => {
  expect([...new Set(listContentItems().map(({ kind }) => kind))]).toEqual([
    'Warning signs',
    'Chat advice',
    'Flags',
    'Disclaimer',
    'Calculators',
    'Questionnaire',
    'Article',
    'FAQ',
    'Topic page',
    'Recipe guide',
  ]);
});
