import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { createRoleCorrections, type Column } from '@/domain/csvImport/columns';
import type { ColumnRole } from '@/domain/csvImport/headers';
import type { CsvCorrections } from '@/domain/csvImport/layout';

import { formatCount, formatExample, getColumnName, ROLE_LABELS } from '../importTexts';
import { ColumnRoleSheet } from './ColumnRoleSheet';

/** Up to this many ignored columns are listed at once. A scale's export has about 20. */
const MAX_EXPANDED_IGNORED_COUNT = 3;

interface ColumnListProps {
  columns: Column[];
  isInitiallyExpanded?: boolean;
  onCorrect(changes: CsvCorrections): void;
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
        <ColumnRoleSheet
          column={editedColumn}
          onSelect={(role) => assignRole(editedColumn, role)}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  );
}
