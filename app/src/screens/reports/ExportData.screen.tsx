import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Package from 'lucide-react-native/icons/package';
import Table from 'lucide-react-native/icons/table';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressCard } from '@/components/ProgressCard';
import { SectionHeading } from '@/components/SectionHeading';
import { useServices } from '@/stores/useServices';

import { useTransfer } from './hooks/useTransfer';

export function ExportDataScreen(): ReactElement {
  const navigation = useNavigation();
  const { reports } = useServices();
  const { progress, runExport, runImport } = useTransfer();

  return (
    <Screen header={<Header title="Export and import" />}>
      {progress ? (
        <ProgressCard {...progress} />
      ) : (
        <>
          <Notice
            icon={LockOpen}
            title="Exported files aren’t encrypted"
            body="Anyone who has one can read it. Keep it somewhere private."
          />
          <SectionHeading>Export</SectionHeading>
          <ListGroup>
            <ListRow
              icon={Package}
              title="Everything"
              description="A JSON file that Sorrel can import"
              onPress={() => runExport(reports.shareJson)}
            />
            <ListRow
              icon={Table}
              tone="blue"
              title="Measurements"
              description="A CSV file for a spreadsheet"
              onPress={() => runExport(reports.shareMeasurementsCsv)}
            />
            <ListRow
              icon={TestTube}
              tone="danger"
              title="Blood tests"
              description="A CSV file for a spreadsheet"
              onPress={() => runExport(reports.shareBloodTestsCsv)}
            />
          </ListGroup>
          <Footnote>Chat messages have their own export, in Account.</Footnote>
          <SectionHeading>Import</SectionHeading>
          <ListGroup>
            <ListRow
              icon={FileInput}
              tone="violet"
              title="Choose a file"
              description="A JSON file exported from Sorrel"
              onPress={runImport}
            />
            <ListRow
              icon={FileSpreadsheet}
              tone="orange"
              title="Import a CSV file"
              description="From a spreadsheet or another app"
              onPress={() => navigation.navigate('CsvImport')}
            />
          </ListGroup>
          <Footnote>
            An import adds to the records on this phone. If a record is in both places, its latest
            edit is kept. Records that you’ve deleted here stay deleted.
          </Footnote>
        </>
      )}
    </Screen>
  );
}
