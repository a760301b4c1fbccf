import { getMessageLength, isSendable, MAX_MESSAGE_LENGTH } from '@sorrel/api-client';
import { cn } from 'heroui-native/utils';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import type { ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useBottomInset } from '@/components/layout/Screen';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/text/formatCount';
import { useColor } from '@/theme/colors';

import type { Draft } from '../hooks/useDraft';

const COUNTER_THRESHOLD = 200;
/** Fractions of the window's height that leave room for the header and keyboard on a small phone. */
const MAX_HEIGHT_RATIO = 0.22;
const COMPACT_MAX_HEIGHT_RATIO = 0.12;

function LengthNotice({ text }: { text: string }): ReactElement | null {
  const remainingCount = MAX_MESSAGE_LENGTH - getMessageLength(text);
  if (remainingCount > COUNTER_THRESHOLD) return null;
  if (remainingCount < 0) {
    return <FieldError message={`${formatCount(-remainingCount, 'character')} too long.`} />;
  }
  return (
    <Text variant="caption" className="text-right">
      {formatCount(remainingCount, 'character')} left
    </Text>
  );
}

interface ComposerProps {
  draft: Draft;
  /** Leaves room above the keyboard for the emergency advice. */
  isCompact: boolean;
}

export function Composer({ draft, isCompact }: ComposerProps): ReactElement {
  const bottomInset = useBottomInset();
  const { height } = useWindowDimensions();
  const canSend = isSendable(draft.text);

  return (
    <View
      className="gap-2 rounded-t-3xl bg-surface px-3 pt-3"
      style={{ paddingBottom: bottomInset + 10 }}
    >
      <LengthNotice text={draft.text} />
      <View className="flex-row items-end gap-2">
        <IconButton
          icon={ClipboardPlus}
          accessibleLabel="Share my latest results"
          onPress={draft.addLatestResults}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={draft.text}
          className="min-h-11 min-w-0 flex-1 rounded-[22px] bg-surface-secondary px-4 py-3 font-normal text-base leading-tight text-foreground"
          style={{ maxHeight: height * (isCompact ? COMPACT_MAX_HEIGHT_RATIO : MAX_HEIGHT_RATIO) }}
          placeholderTextColor={useColor('muted')}
          cursorColor={useColor('accent')}
          onChangeText={draft.setText}
        />
        <Pressable
          aria-label="Send"
          disabled={!canSend}
          className={cn(
            'size-11 items-center justify-center rounded-full',
            canSend ? 'bg-accent' : 'bg-surface-secondary',
          )}
          onPress={draft.send}
        >
          <Icon icon={ArrowUp} color={canSend ? 'accent-foreground' : 'border'} size={22} />
        </Pressable>
      </View>
    </View>
  );
}
