import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import type { Measurement } from '@/domain/measurements/measurement';
import type { CsvImportResult } from '@/services/csvImport.service';

import { formatCount } from '../importTexts';
import { KindSummaries } from './KindSummaries';

interface ImportResultProps {
  result: CsvImportResult;
  measurements: Measurement[];
}

export function ImportResult({ result, measurements }: ImportResultProps): ReactElement {
  const { addedCount, replacedAlcoholFreeDayCount } = result;
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={`${formatCount(addedCount, 'reading')} imported`}
        body="You’ll find them in Track."
      />
      {replacedAlcoholFreeDayCount > 0 && (
        <Notice
          icon={Wine}
          tone="violet"
          title={`${formatCount(replacedAlcoholFreeDayCount, 'alcohol-free day')} replaced`}
          body="A day with alcohol in the file no longer counts as alcohol-free."
        />
      )}
      <KindSummaries measurements={measurements} />
    </>
  );
}
