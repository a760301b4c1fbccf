import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/text/formatCount';
import { useIsLargeText } from '@/theme/useIsLargeText';

interface VoiceStatusBarProps {
  /** Displayed unless `isSpeaking`. */
  remainingCount: number;
  isSpeaking: boolean;
  onStop(): void;
}

function describeStatus(
  remainingCount: number,
  isSpeaking: boolean,
): { title: string; caption: string } {
  if (isSpeaking)
    return { title: 'Playing', caption: 'No sound? Check your volume and silent mode.' };
  if (remainingCount === 0)
    return { title: 'No voice answers left today', caption: 'More at midnight. Reading is free.' };
  return {
    title: `${formatCount(remainingCount, 'voice answer')} left today`,
    caption: 'Reading is always free',
  };
}

export function VoiceStatusBar({
  remainingCount,
  isSpeaking,
  onStop,
}: VoiceStatusBarProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { title, caption } = describeStatus(remainingCount, isSpeaking);
  return (
    <Card className="min-h-16 flex-row items-center border border-accent/40 py-2.5">
      <View className="flex-1">
        <Text
          variant={isLargeText ? 'footnote' : 'label'}
          className="font-semibold text-foreground"
        >
          {title}
        </Text>
        {!isLargeText && <Text variant="caption">{caption}</Text>}
      </View>
      {isSpeaking && <Button label="Stop" isCompact onPress={onStop} />}
    </Card>
  );
}
