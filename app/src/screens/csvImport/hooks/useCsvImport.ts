import { useRef, useState } from 'react';

import type { DecodedText } from '@/domain/csvImport/decodeText';
import { mergeCorrections, type CsvCorrections } from '@/domain/csvImport/layout';
import type { CsvImportResult, CsvPreview } from '@/services/csvImport.service';
import { toProgressPercentage } from '@/storage/progress';
import { useServices } from '@/stores/useServices';

import { describeReadFailure, SAVE_FAILURE, type FailureText } from '../importTexts';

export type ImportTask = 'opening' | 'reading' | 'correcting' | 'saving';

export interface Review {
  file: DecodedText;
  corrections: CsvCorrections;
  preview: CsvPreview;
}

interface CsvImport {
  review?: Review;
  /** Set once `review` is saved. */
  result?: CsvImportResult;
  failure?: FailureText;
  progress?: { task: ImportTask; percentage: number };
  chooseFile(): void;
  applyCorrections(changes: CsvCorrections): void;
  saveMeasurements(): void;
}

export function useCsvImport(): CsvImport {
  const { csvImport } = useServices();
  const [state, setState] = useState<Pick<CsvImport, 'review' | 'result' | 'failure'>>({});
  const [progress, setProgress] = useState<CsvImport['progress']>();
  const isRunningRef = useRef(false);
  const { review } = state;

  async function runExclusively(
    run: () => Promise<void>,
    handleError: (error: unknown) => void,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await run();
    } catch (error) {
      handleError(error);
    } finally {
      isRunningRef.current = false;
      setProgress(undefined);
    }
  }

  /** The returned listener is called very often, so it renders only when the percentage changes. */
  function createProgressListener(task: ImportTask): (fraction: number) => void {
    let percentage: number | undefined;
    return (fraction) => {
      if (toProgressPercentage(fraction) === percentage) return;
      percentage = toProgressPercentage(fraction);
      setProgress({ task, percentage });
    };
  }

  async function loadPreview(
    file: DecodedText,
    corrections: CsvCorrections,
    task: 'reading' | 'correcting',
  ): Promise<void> {
    setProgress({ task, percentage: 0 });
    const preview = await csvImport.createPreview(file.text, corrections, {
      onProgress: createProgressListener(task),
    });
    setState({ review: { file, corrections, preview } });
  }

  function showReadFailure(error: unknown): void {
    setState({ failure: describeReadFailure(error) });
  }

  return {
    ...state,
    progress,

    chooseFile() {
      void runExclusively(async () => {
        const file = await csvImport.pickFile({ onProgress: createProgressListener('opening') });
        if (file) await loadPreview(file, {}, 'reading');
      }, showReadFailure);
    },

    applyCorrections(changes) {
      if (!review) return;
      const { file, corrections } = review;
      void runExclusively(
        () => loadPreview(file, mergeCorrections(corrections, changes), 'correcting'),
        showReadFailure,
      );
    },

    saveMeasurements() {
      if (!review) return;
      void runExclusively(
        async () => {
          setProgress({ task: 'saving', percentage: 0 });
          const result = await csvImport.saveMeasurements(review.preview.newMeasurements, {
            onProgress: createProgressListener('saving'),
          });
          setState({ review, result });
        },
        (error) => {
          console.warn('saveMeasurements failed', error);
          setState({ review, failure: SAVE_FAILURE });
        },
      );
    },
  };
}
