import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { TimelineItem } from '@/domain/chat/timeline';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

const STATE_APPEARANCES = {
  sent: {
    label: 'Sent',
    icon: Check,
    color: 'accent',
    bubbleClass: 'bg-accent',
    textClass: 'text-accent-foreground',
  },
  pending: {
    label: 'Pending',
    icon: Clock,
    color: 'muted',
    bubbleClass: 'bg-accent/16',
    textClass: '',
  },
  failed: {
    label: 'Not sent',
    icon: CircleAlert,
    color: 'danger',
    bubbleClass: 'bg-danger/12',
    textClass: '',
  },
} as const;

interface ItemProps {
  item: TimelineItem;
}

function DaySeparator({ item }: ItemProps): ReactElement {
  const { dateFormatter } = useServices();
  return (
    <View className="mt-4 self-center rounded-2xl bg-default px-3 py-1">
      <Text variant="caption" role="heading" className="font-semibold">
        {dateFormatter.formatRelativeDay(item.localDate, useToday())}
      </Text>
    </View>
  );
}

function FailedMessageActions({ item }: ItemProps): ReactElement {
  const { conversation } = useServices().chat;
  const confirm = useConfirm();
  const runWrite = useRunWrite();

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this message?',
      body: 'It will be removed from this phone, and Sorrel won’t try to send it again.',
      confirmLabel: 'Discard message',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) runWrite(() => conversation.discardMessage(item.clientMessageId));
  }

  return (
    <View className="max-w-full flex-row flex-wrap justify-end gap-2 pt-1">
      <Button isCompact variant="secondary" label="Discard" onPress={discardMessage} />
      <Button
        isCompact
        label="Try again"
        onPress={() => runWrite(() => conversation.retryMessage(item.clientMessageId))}
      />
    </View>
  );
}

function OwnMessage({ item }: ItemProps): ReactElement {
  const time = useServices().dateFormatter.formatTime(item.localTime);
  const { label, icon, color, bubbleClass, textClass } = STATE_APPEARANCES[item.state];
  const isFailed = item.state === 'failed';
  return (
    <View className="items-end gap-1">
      <View
        className={cn(
          'max-w-[86%] rounded-[22px] rounded-br-md px-4 py-2.5',
          !item.startsGroup && 'rounded-tr-md',
          bubbleClass,
        )}
      >
        <Text selectable accessibilityLabel={`You: ${item.body}`} className={textClass}>
          {item.body}
        </Text>
      </View>
      {item.endsGroup && (
        <View className="flex-row items-center gap-1 px-1">
          {item.state === 'sent' && (
            <Text variant="footnote" className="pr-0.5">
              {time}
            </Text>
          )}
          <Icon icon={icon} color={color} size={14} />
          <Text variant="footnote" className={cn('font-medium', isFailed && 'text-danger')}>
            {label}
          </Text>
        </View>
      )}
      {isFailed && <FailedMessageActions item={item} />}
    </View>
  );
}

function Reply({ item }: ItemProps): ReactElement {
  const time = useServices().dateFormatter.formatTime(item.localTime);
  return (
    <View className="items-start gap-1">
      <View
        className={cn(
          'max-w-[86%] gap-0.5 rounded-[22px] rounded-bl-md bg-surface px-4 py-2.5',
          !item.startsGroup && 'rounded-tl-md',
        )}
      >
        {item.startsGroup && (
          <Text variant="caption" className="font-bold text-accent">
            {item.clinicianName}
          </Text>
        )}
        <Text selectable>{item.body}</Text>
      </View>
      {item.endsGroup && (
        <Text variant="footnote" className="px-1">
          {time}
        </Text>
      )}
    </View>
  );
}

// Memoized, because each keystroke in the composer renders the list again.
export const MessageRow = memo(function MessageRow({ item }: ItemProps): ReactElement {
  return (
    <View>
      {item.startsDay && <DaySeparator item={item} />}
      <View className={item.startsGroup ? 'pt-3' : 'pt-0.75'}>
        {item.clinicianName === null ? <OwnMessage item={item} /> : <Reply item={item} />}
      </View>
    </View>
  );
});
