import { useRef, useState } from 'react';

import type { DecodedText } from '@/domain/csvImport/decodeText';
import type { CsvCorrections } from '@/domain/csvImport/parseMeasurementsCsv';
import type { CsvImportResult, CsvPreview } from '@/services/csvImport.service';
import { useServices } from '@/stores/useServices';

import { describeReadFailure, SAVE_FAILURE, type FailureText } from '../importTexts';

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
  progress?: { task: 'reading' | 'correcting' | 'saving'; percentage: number };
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

  /** The returned listener is called for every row, so it renders only when the percentage changes. */
  function startProgress(
    task: NonNullable<CsvImport['progress']>['task'],
  ): (fraction: number) => void {
    let percentage = 0;
    setProgress({ task, percentage });
    return (fraction) => {
      if (Math.floor(fraction * 100) === percentage) return;
      percentage = Math.floor(fraction * 100);
      setProgress({ task, percentage });
    };
  }

  async function loadPreview(
    file: DecodedText,
    corrections: CsvCorrections,
    task: 'reading' | 'correcting',
  ): Promise<void> {
    const preview = await csvImport.createPreview(file.text, corrections, {
      onProgress: startProgress(task),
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
        const file = await csvImport.pickFile();
        if (file) await loadPreview(file, {}, 'reading');
      }, showReadFailure);
    },

    applyCorrections(changes) {
      if (!review) return;
      const { file, corrections } = review;
      const mergedCorrections = {
        columnRoles: { ...corrections.columnRoles, ...changes.columnRoles },
        dateOrder: changes.dateOrder ?? corrections.dateOrder,
        unitIds: { ...corrections.unitIds, ...changes.unitIds },
      };
      void runExclusively(
        () => loadPreview(file, mergedCorrections, 'correcting'),
        showReadFailure,
      );
    },

    saveMeasurements() {
      if (!review) return;
      void runExclusively(
        async () => {
          const result = await csvImport.saveMeasurements(review.preview.newMeasurements, {
            onProgress: startProgress('saving'),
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
