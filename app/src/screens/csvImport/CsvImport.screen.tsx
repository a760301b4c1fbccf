import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { ProgressCard } from '@/components/ProgressCard';

import { AmbiguityQuestion } from './components/AmbiguityQuestion';
import { ColumnList } from './components/ColumnList';
import { ImportPreview } from './components/ImportPreview';
import { ImportResult } from './components/ImportResult';
import { Introduction } from './components/Introduction';
import { useCsvImport, type ImportTask } from './hooks/useCsvImport';

/** About 2,000 rows. */
const LONG_TEXT_LENGTH = 50_000;
const PROGRESS_LABELS: Record<ImportTask, string> = {
  opening: 'Opening your file',
  reading: 'Reading your file',
  correcting: 'Reading your file',
  saving: 'Saving your readings',
};

/** Each step has its own `key`, so that it starts scrolled to the top. */
export function CsvImportScreen(): ReactElement {
  const navigation = useNavigation();
  const { review, result, failure, progress, chooseFile, applyCorrections, saveMeasurements } =
    useCsvImport();
  const header = <Header title="CSV import" />;

  // A short file is corrected in place, so that the screen keeps its scroll position.
  const isCorrectingInPlace =
    progress?.task === 'correcting' && (review?.file.text.length ?? 0) < LONG_TEXT_LENGTH;
  if (progress && !isCorrectingInPlace) {
    return (
      <Screen key="progress" header={header}>
        <ProgressCard label={PROGRESS_LABELS[progress.task]} percentage={progress.percentage} />
      </Screen>
    );
  }

  if (!review) {
    return (
      <Screen
        key={failure?.title}
        header={header}
        footer={<Button label="Choose a file" onPress={chooseFile} />}
      >
        {failure && <Notice tone="danger" {...failure} />}
        <Introduction />
      </Screen>
    );
  }

  const { ambiguity, layout, newMeasurements } = review.preview;
  if (result) {
    return (
      <Screen
        key="result"
        header={header}
        footer={
          <Button
            label="Go to Track"
            onPress={() => navigation.navigate('Tabs', { screen: 'Track' }, { pop: true })}
          />
        }
      >
        <ImportResult result={result} measurements={newMeasurements} />
        <Button variant="text" isCompact label="Import another file" onPress={chooseFile} />
      </Screen>
    );
  }

  if (ambiguity) {
    return (
      <Screen key={ambiguity.type} header={header}>
        <AmbiguityQuestion ambiguity={ambiguity} onCorrect={applyCorrections} />
        {ambiguity.type === 'columns' && (
          <ColumnList columns={layout.columns} isInitiallyExpanded onCorrect={applyCorrections} />
        )}
        <Button
          variant="text"
          isCompact
          label="Choose another file"
          isLoading={progress !== undefined}
          onPress={chooseFile}
        />
      </Screen>
    );
  }

  return (
    <ImportPreview
      header={header}
      review={review}
      failure={failure}
      isUpdating={progress !== undefined}
      onCorrect={applyCorrections}
      onChooseFile={chooseFile}
      onSave={saveMeasurements}
    />
  );
}
