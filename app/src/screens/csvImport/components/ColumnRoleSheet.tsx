import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Field } from '@/components/fields/Field';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/Text';
import type { Column } from '@/domain/csvImport/columns';
import type { ColumnRole } from '@/domain/csvImport/headers';

import { formatExample, getColumnName, ROLE_LABELS } from '../importTexts';

const ROLE_GROUPS: { label: string; roles: ColumnRole[] }[] = [
  {
    label: 'A reading',
    roles: ['weight', 'bloodPressure', 'systolic', 'diastolic', 'heartRate', 'glucose', 'alcohol'],
  },
  { label: 'When it was taken', roles: ['date', 'time', 'dayPeriod', 'timeZone'] },
  {
    label: 'Something else',
    roles: ['ignored', 'note', 'unit', 'person', 'kind', 'value', 'remainingPounds'],
  },
];

interface ColumnRoleSheetProps {
  column: Column;
  onSelect(role: ColumnRole): void;
  onClose(): void;
}

export function ColumnRoleSheet({ column, onSelect, onClose }: ColumnRoleSheetProps): ReactElement {
  return (
    <Sheet title={`What is in “${getColumnName(column)}”?`} onClose={onClose}>
      <Text className="text-muted">First value: {formatExample(column)}</Text>
      {ROLE_GROUPS.map(({ label, roles }) => (
        <Field key={label} label={label}>
          <ChoiceChips
            accessibleLabel={label}
            options={roles.map((value) => ({ value, label: ROLE_LABELS[value] }))}
            value={column.role}
            onChange={onSelect}
          />
        </Field>
      ))}
    </Sheet>
  );
}
