import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { DetailCard } from '@/components/DetailCard';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScreenIntroduction } from '@/components/ScreenIntroduction';
import { hasActiveSession } from '@/domain/account/account';
import { describeRequestFailure, hasErrorCode } from '@/domain/account/requestFailure';
import { belongsToOtherAccount } from '@/domain/backup/backupLink';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { useIsLargeText } from '@/theme/useIsLargeText';

const PHONE_ITEMS = [
  'Your habits, measurements and results',
  'Your reminders and their notifications',
  'Your profile, settings and encryption keys',
];
const SERVER_ITEMS = ['Your backup', 'Your messages with the clinical team', 'Your account'];

export function DeleteDataScreen(): ReactElement {
  const navigation = useNavigation();
  const { database, deletion } = useServices();
  const account = useAccount();
  const hasUsedAccount = useSnapshot(database.hasUsedAccount);
  const backupLink = useSnapshot(database.backupLink);
  const confirm = useConfirm();
  const isLargeText = useIsLargeText();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const isSignedIn = hasActiveSession(account);
  const hasOtherAccount = account !== null && belongsToOtherAccount(backupLink, account);

  const erasure = useMutation({
    mutationFn: (includesServer: boolean) =>
      includesServer ? deletion.deleteEverything() : deletion.signOutAndErase(),
    onSuccess(_, includesServer) {
      // The cache holds the arguments and results of recent requests, such as the email address.
      queryClient.clear();
      showToast(
        includesServer || !hasUsedAccount ? 'All your data is deleted' : 'This phone is erased',
      );
    },
  });
  // The session ends partway through a deletion, which must not change the screen.
  const needsSignIn = hasUsedAccount && !isSignedIn && !erasure.isPending;
  const failure =
    erasure.isError &&
    !hasErrorCode(erasure.error, 'unauthorized') &&
    describeRequestFailure(erasure.error);

  function openSignIn(): void {
    // A retry has no confirmation, and the next account can be a different one.
    erasure.reset();
    navigation.navigate('SignIn');
  }

  async function deleteAllData(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete all your data?',
      body: isSignedIn
        ? `This can’t be undone. Your record, backup and messages will be gone for good, with the account ${account?.email}.`
        : 'This can’t be undone. Your whole record will be gone for good.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) erasure.mutate(isSignedIn);
  }

  async function erasePhoneOnly(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase this phone only?',
      body: 'Your record will be gone from this phone. Your account, with any backup and messages, stays on our server until you sign in and delete it.',
      confirmLabel: 'Erase this phone',
      isDestructive: true,
    });
    if (isConfirmed) erasure.mutate(false);
  }

  const phoneOnlyButton = hasUsedAccount && (needsSignIn || failure) && (
    <Button isCompact variant="dangerText" label="Erase this phone only" onPress={erasePhoneOnly} />
  );
  const footer = (
    <>
      {needsSignIn ? (
        <Button label="Sign in to delete everything" onPress={openSignIn} />
      ) : (
        <Button
          variant="danger"
          label={failure ? 'Try again' : 'Delete everything'}
          isLoading={erasure.isPending}
          onPress={failure && isSignedIn ? () => erasure.mutate(true) : deleteAllData}
        />
      )}
      {!isLargeText && phoneOnlyButton}
    </>
  );

  return (
    // The key resets the scroll position, because a failure is shown at the top.
    <Screen key={erasure.failureCount} header={<Header title="Delete all data" />} footer={footer}>
      {needsSignIn && (
        <Notice
          title="You’re not signed in"
          body="This phone has used an account, so we may still hold your backup and messages. Sign in to delete them too."
        />
      )}
      {isSignedIn && hasOtherAccount && (
        <Notice
          title="This phone backed up to another account"
          body={`Only ${account?.email} is deleted here. If the other account still exists, so does its backup. Sign in to that account to delete it.`}
        />
      )}
      {failure && (
        <View role="alert">
          <Notice
            title={failure.title}
            body={`The deletion didn’t finish, and your record is still on this phone. ${failure.body}`}
          />
        </View>
      )}
      {isLargeText && phoneOnlyButton}
      <ScreenIntroduction title="What gets deleted">
        This can’t be undone. Sorrel starts again as if it were new.
      </ScreenIntroduction>
      <ListGroup>
        <ListRow
          icon={Download}
          title="Keep a copy first"
          description="Export your record as a file"
          onPress={() => navigation.navigate('ExportData')}
        />
      </ListGroup>
      <DetailCard icon={Smartphone} tone="danger" title="From this phone">
        <BulletList items={PHONE_ITEMS} />
      </DetailCard>
      {hasUsedAccount && (
        <DetailCard icon={Server} tone="danger" title="From our server">
          <BulletList items={SERVER_ITEMS} />
        </DetailCard>
      )}
      <Footnote>
        Your other phones, an iPhone’s own backups and files you’ve shared keep their copies. A Pro
        purchase stays with your store account.
      </Footnote>
    </Screen>
  );
}
