import { Spinner } from 'heroui-native/spinner';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { describeBackupFailure } from '@/domain/backup/backupFailure';
import type { ArchiveInfo } from '@/domain/backup/backupLink';
import { useColor } from '@/theme/colors';

import { useArchiveInfo } from '../hooks/useArchiveInfo';

interface ArchiveLookupProps {
  title: string;
  /** Renders the screen once the server has answered. `archive` is null without a backup. */
  children(archive: ArchiveInfo | null): ReactElement;
}

/** The loading and error states of a screen that depends on whether the account has a backup. */
export function ArchiveLookup({ title, children }: ArchiveLookupProps): ReactElement {
  const { data, error, isFetching, refetch } = useArchiveInfo();
  const spinnerColor = useColor('accent');
  if (data !== undefined) return children(data);

  return (
    <Screen header={<Header title={title} />}>
      {error && !isFetching ? (
        <View role="alert">
          <EmptyState icon={CloudOff} tone="warning" {...describeBackupFailure(error)}>
            <Button label="Try again" onPress={refetch} />
          </EmptyState>
        </View>
      ) : (
        <Card aria-busy className="items-center gap-4 px-6 py-14">
          <Spinner aria-label="Loading" size="lg" color={spinnerColor} />
          <Text className="text-center text-muted">Looking for your backup…</Text>
        </Card>
      )}
    </Screen>
  );
}
