import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/components/layout/Screen';
import type { Account } from '@/domain/account/account';
import type { TimelineItem } from '@/domain/chat/timeline';
import { mentionsWarningSign } from '@/domain/chat/warningSigns';
import type { ConnectionStatus } from '@/services/chat/socketSession.service';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { useAnnounceChanges } from '../hooks/useAnnounceChanges';
import { useDraft } from '../hooks/useDraft';
import { useMarkRepliesRead } from '../hooks/useMarkRepliesRead';
import { useTimeline } from '../hooks/useTimeline';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { EmergencyAdvice } from './EmergencyAdvice';
import { EmptyConversation } from './EmptyConversation';
import { MessageList } from './MessageList';

const STATUS_LABELS: Record<ConnectionStatus, string | undefined> = {
  connecting: 'Connecting…',
  offline: 'Offline',
  online: undefined,
};

export function Conversation({ account }: { account: Account }): ReactElement {
  const status = useSnapshot(useServices().chat.connection.status);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const timeline = useTimeline();
  const draft = useDraft({ onSent: () => listRef.current?.scrollToOffset({ offset: 0 }) });
  const hasDraftWarning = mentionsWarningSign(draft.text);
  const isEmpty = timeline.items.length === 0;
  useMarkRepliesRead();
  useAnnounceChanges(timeline.items);

  return (
    <View className="flex-1 bg-background">
      {/* The keyboard covers the bottom inset, so the offset removes it from the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <ChatHeader status={account.isSessionExpired ? 'Signed out' : STATUS_LABELS[status]} />
        {isEmpty && hasDraftWarning && <View className="flex-1" />}
        {isEmpty && !hasDraftWarning && (
          <EmptyConversation onShareResults={draft.addLatestResults} />
        )}
        {!isEmpty && (
          <MessageList listRef={listRef} timeline={timeline} hasDraftWarning={hasDraftWarning} />
        )}
        {hasDraftWarning && (
          <ScrollView
            style={{ flexGrow: 0 }}
            contentContainerClassName="px-4 py-2"
            keyboardShouldPersistTaps="handled"
          >
            <EmergencyAdvice />
          </ScrollView>
        )}
        <Composer draft={draft} isCompact={hasDraftWarning} />
      </KeyboardAvoidingView>
    </View>
  );
}
