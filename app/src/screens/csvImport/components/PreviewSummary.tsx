import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { HeroCard, HeroTitle } from '@/components/HeroCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { findNonAsciiNote } from '@/domain/csvImport/importSummary';

import type { Review } from '../hooks/useCsvImport';
import { formatCount } from '../importTexts';
import { KindSummaries } from './KindSummaries';

export function PreviewSummary({ file, preview }: Review): ReactElement {
  const { newMeasurements, duplicateCount, rejectedRows } = preview;
  if (newMeasurements.length === 0) {
    return duplicateCount > 0 ? (
      <EmptyState
        icon={FileCheck}
        title="Nothing new to import"
        body={`Sorrel has seen ${formatCount(duplicateCount, 'reading')} from this file before. Any that you’ve deleted stay deleted.`}
      />
    ) : (
      <EmptyState
        icon={FileX}
        tone="warning"
        title="No readings to import"
        body="Check the columns and units below, or fix the rows in your file."
      />
    );
  }

  const noteToCheck = file.isEncodingAssumed ? findNonAsciiNote(newMeasurements) : undefined;
  const details = [
    duplicateCount > 0 && `${formatCount(duplicateCount, 'reading')} seen before`,
    rejectedRows.length > 0 &&
      `${formatCount(rejectedRows.length, 'row')} with a problem, listed below`,
  ].filter(Boolean);

  return (
    <>
      <HeroCard className="gap-0.5 p-5">
        <Text variant="label" className="text-hero-accent">
          Ready to import
        </Text>
        <HeroTitle>{formatCount(newMeasurements.length, 'new reading')}</HeroTitle>
        <Text variant="caption" className="text-hero-foreground">
          {details.join('\n') || 'Check them below first'}
        </Text>
      </HeroCard>
      <KindSummaries measurements={newMeasurements} />
      {noteToCheck !== undefined && (
        <Notice
          title="Does this note look right?"
          body={`“${noteToCheck}”\nIf not, save the file as “CSV UTF-8” and choose it again.`}
        />
      )}
    </>
  );
}
