import { useState } from 'react';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowMessage, type DialogMessage } from '@/components/feedback/useShowMessage';
import { toLocalDate } from '@/domain/dates/localDate';
import { ImportError } from '@/domain/export/exportFile';
import { countRecords } from '@/domain/records/recordSet';
import { formatCount } from '@/domain/text/formatCount';
import type { ProgressOptions } from '@/storage/progress';
import type { MergeCounts } from '@/storage/syncedTable';
import { useServices } from '@/stores/useServices';

import { EXPORT_FAILURE, getImportFailure } from '../transferFailures';
import { useProgress } from './useProgress';

type Task<Result> = (options: ProgressOptions) => Promise<Result>;

interface Transfer {
  /** Null while nothing runs. */
  progress: { label: string; percentage: number } | null;
  runExport(task: Task<void>): Promise<void>;
  runImport(): Promise<void>;
}

function describeImport({ addedCount, updatedCount }: MergeCounts): DialogMessage {
  if (addedCount + updatedCount === 0) {
    return {
      title: 'Nothing new to import',
      body: 'Each record in that file is already on this phone, or you’ve since deleted it here.',
    };
  }
  const updates = updatedCount > 0 ? ` and ${updatedCount} updated` : '';
  return {
    title: 'Import finished',
    body: `${formatCount(addedCount, 'record')} added${updates}.`,
  };
}

/** Runs one export or import at a time, and tells the user how it ended. */
export function useTransfer(): Transfer {
  const { dateFormatter, reports } = useServices();
  const confirm = useConfirm();
  const showMessage = useShowMessage();
  const { percentage, onProgress } = useProgress();
  const [label, setLabel] = useState<string | null>(null);

  async function runTask<Result>(taskLabel: string, task: Task<Result>): Promise<Result> {
    onProgress(0);
    setLabel(taskLabel);
    try {
      return await task({ onProgress });
    } finally {
      setLabel(null);
    }
  }

  async function importPickedFile(): Promise<void> {
    const file = await runTask('Checking the file', reports.pickExport);
    if (!file) return;
    const date = dateFormatter.formatDate(toLocalDate(new Date(file.exportedAt)));
    const isConfirmed = await confirm({
      title: `Import ${formatCount(countRecords(file.records), 'record')}?`,
      body: `This file is from ${date}. It will be added to the records on this phone, so import only your own.`,
      confirmLabel: 'Import',
    });
    if (!isConfirmed) return;
    const counts = await runTask('Adding your records', (options) =>
      reports.mergeExport(file, options),
    );
    showMessage(describeImport(counts));
  }

  return {
    progress: label === null ? null : { label, percentage },

    runExport: (task) =>
      runTask('Making your file', task).catch((error: unknown) => {
        console.warn('An export failed', error);
        showMessage(EXPORT_FAILURE);
      }),

    runImport: () =>
      importPickedFile().catch((error: unknown) => {
        if (!(error instanceof ImportError)) console.warn('An import failed', error);
        showMessage(getImportFailure(error));
      }),
  };
}
