import { Spinner } from 'heroui-native/spinner';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useState, type ReactElement, type RefObject } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SCREEN_PADDING } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { TimelineItem } from '@/domain/chat/timeline';
import { useColor } from '@/theme/colors';

import type { Timeline } from '../hooks/useTimeline';
import { ConversationNotices } from './ConversationNotices';
import { MessageRow } from './MessageRow';

/** Within this many points of the newest message, the list follows new messages. */
const FOLLOW_DISTANCE = 240;

function renderItem({ item }: ListRenderItemInfo<TimelineItem>): ReactElement {
  return <MessageRow item={item} />;
}

function OlderMessagesStatus({ timeline }: { timeline: Timeline }): ReactElement {
  const spinnerColor = useColor('accent');
  return (
    <View className="items-center gap-2 pt-3">
      {timeline.olderStatus === 'available' && (
        <Spinner aria-label="Loading earlier messages" color={spinnerColor} />
      )}
      {timeline.olderStatus === 'failed' && (
        <>
          <Text variant="caption" className="text-center">
            Earlier messages need a connection.
          </Text>
          <Button
            isCompact
            variant="secondary"
            label="Load earlier messages"
            onPress={timeline.loadOlder}
          />
        </>
      )}
    </View>
  );
}

interface MessageListProps {
  listRef: RefObject<FlatList<TimelineItem> | null>;
  timeline: Timeline;
  hasDraftWarning: boolean;
}

/** Inverted, so that the newest message stays in view when the keyboard or the composer grows. */
export function MessageList({
  listRef,
  timeline,
  hasDraftWarning,
}: MessageListProps): ReactElement {
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={timeline.items}
        renderItem={renderItem}
        ListHeaderComponent={
          <ConversationNotices items={timeline.items} hasDraftWarning={hasDraftWarning} />
        }
        ListFooterComponent={<OlderMessagesStatus timeline={timeline} />}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={isScrolledAway ? { minIndexForVisible: 0 } : undefined}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        onEndReached={timeline.olderStatus === 'available' ? timeline.loadOlder : undefined}
      />
      {isScrolledAway && (
        <View className="absolute right-4 bottom-3 rounded-full border border-border">
          <IconButton
            icon={ArrowDown}
            accessibleLabel="Go to the latest message"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}
