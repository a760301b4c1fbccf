import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { ImportHeroCard } from '@/components/ImportHeroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';

export function Introduction(): ReactElement {
  return (
    <>
      <ImportHeroCard sourceIcon={FileSpreadsheet}>
        Import weight, blood pressure, heart rate, glucose and alcohol. You’ll check them before
        anything is saved.
      </ImportHeroCard>
      <SectionHeading>Files that work</SectionHeading>
      <ListGroup>
        <ListRow
          icon={Smartphone}
          tone="pink"
          title="An export from an app"
          description="Sorrel, openScale or a blood pressure app"
        />
        <ListRow
          icon={Table}
          tone="blue"
          title="Your own spreadsheet"
          description="Saved as CSV, with a date in each row"
        />
      </ListGroup>
      <Footnote icon={Lock}>The file is read on this phone. It isn’t uploaded.</Footnote>
    </>
  );
}
