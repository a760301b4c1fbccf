import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Heart from 'lucide-react-native/icons/heart';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/stores/useServices';

import { BackupSettingsRow } from './BackupSettingsRow';

export function DataSettings(): ReactElement {
  const navigation = useNavigation();
  const { healthApp } = useServices().healthImport;
  return (
    <>
      <ListGroup>
        <BackupSettingsRow />
        <ListRow
          icon={Download}
          title="Export and import"
          description="Your whole record as a file"
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon={Heart}
          tone="pink"
          title={healthApp.name}
          description="Bring in your readings"
          onPress={() => navigation.navigate('HealthImport')}
        />
        <ListRow
          icon={FileSpreadsheet}
          tone="orange"
          title="Import a CSV file"
          description="From a spreadsheet or another app"
          onPress={() => navigation.navigate('CsvImport')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LockKeyhole}
          tone="violet"
          title="App lock"
          description="Face, fingerprint or passcode"
          onPress={() => navigation.navigate('AppLock')}
        />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title="Privacy"
          description="What is stored, and where"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </>
  );
}
