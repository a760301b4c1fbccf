import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Sheet } from '@/components/layout/Sheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { truncateCell } from '@/domain/csvImport/cells';
import { createRoleCorrections, type Column } from '@/domain/csvImport/columns';
import type { ColumnRole } from '@/domain/csvImport/headers';
import type { CsvCorrections } from '@/domain/csvImport/parseMeasurementsCsv';

import { formatCount, getColumnName, ROLE_LABELS } from '../importTexts';

/** Up to this many ignored columns are listed at once. A scale's export has about 20. */
const MAX_EXPANDED_IGNORED_COUNT = 3;
const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({
  value: value as ColumnRole,
  label,
}));

interface ColumnListProps {
  columns: Column[];
  isInitiallyExpanded?: boolean;
  onCorrect(changes: CsvCorrections): void;
}

function formatExample({ exampleText }: Column): string {
  return truncateCell(exampleText) || 'Empty';
}

export function ColumnList({
  columns,
  isInitiallyExpanded = false,
  onCorrect,
}: ColumnListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [editedColumn, setEditedColumn] = useState<Column>();
  const namedColumns = columns.filter(({ header, exampleText }) => header || exampleText);
  const usedColumns = namedColumns.filter(({ role }) => role !== 'ignored');
  const ignoredCount = namedColumns.length - usedColumns.length;
  const isCollapsed = !isExpanded && ignoredCount > MAX_EXPANDED_IGNORED_COUNT;

  function assignRole({ index }: Column, role: ColumnRole): void {
    setEditedColumn(undefined);
    onCorrect({ columnRoles: createRoleCorrections(columns, index, role) });
  }

  return (
    <>
      <SectionHeading>Columns</SectionHeading>
      <ListGroup>
        {(isCollapsed ? usedColumns : namedColumns).map((column) => (
          <ListRow
            key={column.index}
            title={getColumnName(column)}
            description={formatExample(column)}
            trailing={
              column.role === 'ignored' ? (
                <Text variant="caption">{ROLE_LABELS.ignored}</Text>
              ) : (
                <StatusChip label={ROLE_LABELS[column.role]} tone="accent" />
              )
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </ListGroup>
      {isCollapsed && (
        <Button
          variant="text"
          isCompact
          label={`Show ${formatCount(ignoredCount, 'column')} not imported`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editedColumn && (
        <Sheet
          title={`What is in “${getColumnName(editedColumn)}”?`}
          onClose={() => setEditedColumn(undefined)}
        >
          <Text className="text-muted">First value: {formatExample(editedColumn)}</Text>
          <ChoiceChips
            accessibleLabel="Column contents"
            options={ROLE_OPTIONS}
            value={editedColumn.role}
            onChange={(role) => assignRole(editedColumn, role)}
          />
        </Sheet>
      )}
    </>
  );
}
