import { Spinner } from 'heroui-native/spinner';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { hasActiveSession } from '@/domain/account/account';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { useColor } from '@/theme/colors';

import { ChatGreeting } from './ChatGreeting';
import { ConversationNotices } from './ConversationNotices';

export function EmptyConversation({ onShareResults }: { onShareResults(): void }): ReactElement {
  const { chat, database } = useServices();
  const spinnerColor = useColor('accent');
  const account = useAccount();
  const status = useSnapshot(chat.connection.status);
  const hasFetched = useSnapshot(database.chatState).syncedSequence !== null;

  if (!hasFetched && status === 'connecting' && hasActiveSession(account)) {
    return (
      <View className="flex-1 items-center justify-center gap-4 px-4">
        <Spinner aria-label="Loading" size="lg" color={spinnerColor} />
        <Text className="text-center text-muted">Loading your messages…</Text>
      </View>
    );
  }

  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow px-4 pt-3"
      keyboardShouldPersistTaps="handled"
    >
      <View className="grow justify-center gap-3">
        <ChatGreeting
          title="What would you like to ask?"
          body={
            hasFetched
              ? 'Say what’s changed, when it started and which medicines you take.'
              : 'Any earlier messages will appear once you’re connected.'
          }
        />
        <Button
          isCompact
          variant="secondary"
          icon={ClipboardPlus}
          label="Start with my results"
          className="self-center"
          onPress={onShareResults}
        />
      </View>
      <ConversationNotices items={[]} />
    </ScrollView>
  );
}
