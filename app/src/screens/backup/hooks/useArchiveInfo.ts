import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ArchiveInfo } from '@/domain/backup/backupLink';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';

/** Asks the server for the account's backup, and again on each focus and foreground. Needs a session. */
export function useArchiveInfo(): UseQueryResult<ArchiveInfo | null> {
  const navigation = useNavigation();
  const { appLifecycle, backup } = useServices();
  const query = useQuery({
    queryKey: ['archiveInfo', useAccount()?.id],
    queryFn: backup.fetchInfo,
    gcTime: 0,
    retry: false,
  });
  const { refetch } = query;
  useEffect(
    () => appLifecycle.addForegroundListener(() => void refetch()),
    [appLifecycle, refetch],
  );
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
  return query;
}
