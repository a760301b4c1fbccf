import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListScreen } from '@/components/layout/ListScreen';
import { Notice } from '@/components/Notice';
import { SectionHeading } from '@/components/SectionHeading';
import type { CsvCorrections } from '@/domain/csvImport/layout';

import type { Review } from '../hooks/useCsvImport';
import { formatCount, type FailureText } from '../importTexts';
import { ColumnList } from './ColumnList';
import { FormatCard } from './FormatCard';
import { PreviewSummary } from './PreviewSummary';
import { RejectedRowItem } from './RejectedRowItem';

interface ImportPreviewProps {
  header: ReactNode;
  review: Review;
  failure?: FailureText;
  /** True while a correction is applied, when `review` is outdated. */
  isUpdating: boolean;
  onCorrect(changes: CsvCorrections): void;
  onChooseFile(): void;
  onSave(): void;
}

export function ImportPreview({
  header,
  review,
  failure,
  isUpdating,
  onCorrect,
  onChooseFile,
  onSave,
}: ImportPreviewProps): ReactElement {
  const { layout, newMeasurements, rejectedRows } = review.preview;
  const items = useMemo(
    () => rejectedRows.map((row) => ({ id: String(row.rowNumber), row })),
    [rejectedRows],
  );
  const canImport = newMeasurements.length > 0;

  return (
    <ListScreen
      header={header}
      items={items}
      renderRow={({ row }) => <RejectedRowItem row={row} />}
      footer={
        <Button
          label={
            canImport
              ? `Import ${formatCount(newMeasurements.length, 'reading')}`
              : 'Choose another file'
          }
          isLoading={isUpdating}
          onPress={canImport ? onSave : onChooseFile}
        />
      }
    >
      {failure && <Notice tone="danger" {...failure} />}
      <PreviewSummary {...review} />
      <FormatCard layout={layout} onCorrect={onCorrect} />
      <ColumnList columns={layout.columns} onCorrect={onCorrect} />
      {canImport && (
        <Button variant="text" isCompact label="Choose another file" onPress={onChooseFile} />
      )}
      {items.length > 0 && <SectionHeading>Rows with a problem</SectionHeading>}
    </ListScreen>
  );
}
