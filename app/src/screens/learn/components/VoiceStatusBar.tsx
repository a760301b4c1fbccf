import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/text/formatCount';
import { useIsLargeText } from '@/theme/useIsLargeText';

interface VoiceStatusBarProps {
  /** Null for a Pro user. */
  remainingCount: number | null;
  isSpeaking: boolean;
  onStop(): void;
}

function getTitle(remainingCount: number | null): string {
  if (remainingCount === null) return 'Unlimited voice answers';
  if (remainingCount === 0) return 'No voice answers left today';
  return `${formatCount(remainingCount, 'voice answer')} left today`;
}

function getCaption(remainingCount: number | null, isSpeaking: boolean): string {
  if (isSpeaking) return 'No sound? Check your volume and silent mode.';
  if (remainingCount === null) return 'Included with Pro';
  return remainingCount === 0
    ? 'More at midnight. Reading is always free.'
    : 'Reading is always free';
}

export function VoiceStatusBar({
  remainingCount,
  isSpeaking,
  onStop,
}: VoiceStatusBarProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card className="min-h-16 flex-row items-center border border-accent/40 py-2.5">
      <View className="flex-1">
        <Text
          variant={isLargeText ? 'footnote' : 'label'}
          className="font-semibold text-foreground"
        >
          {getTitle(remainingCount)}
        </Text>
        {!isLargeText && <Text variant="caption">{getCaption(remainingCount, isSpeaking)}</Text>}
      </View>
      {isSpeaking && <Button label="Stop" isCompact onPress={onStop} />}
    </Card>
  );
}
