import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getReplyWeekday, isWeekend } from '@/domain/chat/replyDay';
import { listUnansweredItems, type TimelineItem } from '@/domain/chat/timeline';
import { mentionsWarningSign } from '@/domain/chat/warningSigns';
import { useToday } from '@/stores/clock';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { EmergencyAdvice } from './EmergencyAdvice';

function StatusLine({ icon, children }: { icon: LucideIcon; children: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-2 self-center px-2">
      <Icon icon={icon} color="muted" size={16} />
      <Text variant="caption" className="shrink">
        {children}
      </Text>
    </View>
  );
}

function WeekdayNotice({ isAwaitingReply }: { isAwaitingReply: boolean }): ReactElement {
  const today = useToday();
  const dayName = useServices().dateFormatter.formatWeekday(getReplyWeekday(today), 'long');
  const weekdayText = isAwaitingReply
    ? `Expect a reply by ${dayName}.`
    : `Write today for a reply by ${dayName}.`;
  return (
    <StatusLine icon={CalendarClock}>
      {isWeekend(today) ? `It’s the weekend. Expect a reply on ${dayName}.` : weekdayText}
    </StatusLine>
  );
}

interface ConversationNoticesProps {
  /** Newest first. */
  items: readonly TimelineItem[];
  /** True while the draft's emergency advice is displayed. Hides that advice and the reply day here. */
  hasDraftWarning?: boolean;
}

/** What follows the last message: the state of the thread and of the connection. */
export function ConversationNotices({
  items,
  hasDraftWarning = false,
}: ConversationNoticesProps): ReactElement {
  const { chat, database } = useServices();
  const isSessionExpired = useAccount()?.isSessionExpired;
  const isOffline = useSnapshot(chat.connection.status) === 'offline';
  const thread = useSnapshot(database.chatThread);
  const lastItem = items[0];
  const isClosed = thread?.status === 'closed' && lastItem?.state === 'sent';
  const unansweredItems = isClosed ? [] : listUnansweredItems(items);
  const isAwaitingReply = unansweredItems.length > 0;
  const showsEmergencyAdvice =
    !hasDraftWarning && unansweredItems.some(({ body }) => mentionsWarningSign(body));

  return (
    <View className="gap-2 pt-4 pb-3">
      {showsEmergencyAdvice && <EmergencyAdvice />}
      {isSessionExpired && <SessionExpiredNotice />}
      {isOffline && !isSessionExpired && lastItem?.state === 'pending' && (
        <StatusLine icon={WifiOff}>Messages will send when you’re back online.</StatusLine>
      )}
      {isClosed && (
        <StatusLine icon={CircleCheck}>Conversation closed. Write to start a new one.</StatusLine>
      )}
      {thread?.status === 'open' && thread.isPriority && (
        <StatusLine icon={Sparkles}>You’re in the priority queue.</StatusLine>
      )}
      {lastItem?.state !== 'failed' && !hasDraftWarning && (
        <WeekdayNotice isAwaitingReply={isAwaitingReply} />
      )}
    </View>
  );
}
