import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isPending } from '@/domain/chat/outbox';
import { formatCount } from '@/domain/text/formatCount';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { useUnreadReplyCount } from '@/stores/useUnreadReplyCount';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MAX_BADGE_COUNT = 9;

function Badge({ text, className }: { text: string; className: string }): ReactElement {
  return (
    <View
      aria-hidden
      className={cn(
        'pointer-events-none absolute -top-1.5 -right-1.5 h-5.5 min-w-5.5 items-center justify-center rounded-full border-2 border-surface px-1',
        className,
      )}
    >
      <Text allowFontScaling={false} className="font-bold text-[12px] leading-[16px] text-surface">
        {text}
      </Text>
    </View>
  );
}

/** Opens Chat. Its badge shows a failed message or an expired session, or else the unread count. */
export function ChatButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadReplyCount();
  const hasFailedMessage = !useSnapshot(useServices().database.chatOutbox).every(isPending);
  const isSessionExpired = useAccount()?.isSessionExpired ?? false;
  const needsAttention = hasFailedMessage || isSessionExpired;
  const labelParts = [
    'Chat',
    unreadCount > 0 && formatCount(unreadCount, 'unread reply', 'unread replies'),
    hasFailedMessage && 'a message wasn’t sent',
    isSessionExpired && 'your sign-in has expired',
  ];

  return (
    <View>
      <IconButton
        icon={MessageCircle}
        accessibleLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Chat')}
      />
      {needsAttention && (
        <Badge text="!" className={hasFailedMessage ? 'bg-danger' : 'bg-warning'} />
      )}
      {!needsAttention && unreadCount > 0 && (
        <Badge
          text={unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount)}
          className="bg-accent"
        />
      )}
    </View>
  );
}
