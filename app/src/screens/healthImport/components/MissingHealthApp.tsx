import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/stores/useServices';

import { useOpenHealthApp } from '../hooks/useOpenHealthApp';

export function MissingHealthApp({ canInstall }: { canInstall: boolean }): ReactElement {
  const navigation = useNavigation();
  const { name } = useServices().healthImport.healthApp;
  const openHealthApp = useOpenHealthApp();

  if (!canInstall) {
    return (
      <EmptyState
        icon={HeartOff}
        title={`${name} isn’t available on this device`}
        body="You can still add readings in Track, or bring them in from a spreadsheet or another app."
      >
        <Button label="Import a CSV file" onPress={() => navigation.navigate('CsvImport')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Download}
      title={`Install or update ${name}`}
      body="It is a free app that passes readings from your scales, monitors and watch to Sorrel. Come back here when it is ready."
    >
      <Button label={`Get ${name}`} onPress={openHealthApp} />
    </EmptyState>
  );
}
