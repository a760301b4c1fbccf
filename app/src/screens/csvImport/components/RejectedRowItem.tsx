import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { truncateCell } from '@/domain/csvImport/cells';
import type { RejectedRow } from '@/domain/csvImport/parseMeasurementsCsv';

export function RejectedRowItem({ row }: { row: RejectedRow }): ReactElement {
  return (
    <View accessible className="gap-0.5 py-3">
      <Text variant="label">
        Row {row.rowNumber}: {row.isPartial ? 'partly left out' : 'left out'}
      </Text>
      <Text variant="caption" className="text-warning">
        {row.reason}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {row.cells.filter(Boolean).map(truncateCell).join(' · ')}
      </Text>
    </View>
  );
}
