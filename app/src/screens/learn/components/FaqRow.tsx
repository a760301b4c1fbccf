import type { LibraryFaqItem } from '@content/library';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lock from 'lucide-react-native/icons/lock';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

import type { VoiceAnswers } from '../hooks/useVoiceAnswers';

const VOICE_BUTTON_STATES = {
  idle: { icon: Volume2, label: 'Listen', color: 'accent', className: 'bg-accent/12' },
  speaking: { icon: CircleStop, label: 'Stop', color: 'accent-foreground', className: 'bg-accent' },
  locked: {
    icon: Volume2,
    label: 'Listen with Pro',
    color: 'muted',
    className: 'bg-surface-secondary',
  },
} as const;

interface FaqRowProps {
  item: LibraryFaqItem;
  voiceAnswers: VoiceAnswers;
  isVoiceLocked: boolean;
  isInitiallyExpanded?: boolean;
}

export function FaqRow({
  item,
  voiceAnswers,
  isVoiceLocked,
  isInitiallyExpanded = false,
}: FaqRowProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isSpeaking = voiceAnswers.activeFaqId === item.id;
  const silentState = isVoiceLocked ? 'locked' : 'idle';
  const voiceButton = VOICE_BUTTON_STATES[isSpeaking ? 'speaking' : silentState];

  function toggleSpeech(): void {
    if (isSpeaking) return voiceAnswers.stopAnswer();
    setIsExpanded(true);
    void voiceAnswers.speakAnswer(item);
  }

  return (
    <View>
      <View className={isLargeText ? 'flex-col-reverse pb-3' : 'flex-row items-center gap-3'}>
        <Pressable
          aria-label={`${voiceButton.label}: ${item.question}`}
          className={cn(
            'items-center justify-center rounded-3xl',
            isLargeText ? 'min-h-11 max-w-full flex-row gap-2 self-start px-4 py-1' : 'size-11',
            voiceButton.className,
          )}
          onPress={toggleSpeech}
        >
          <Icon icon={voiceButton.icon} color={voiceButton.color} />
          {isLargeText && (
            <Text
              variant="caption"
              className={cn(
                'shrink font-semibold',
                isSpeaking ? 'text-accent-foreground' : 'text-foreground',
              )}
            >
              {voiceButton.label}
            </Text>
          )}
          {isVoiceLocked && !isSpeaking && !isLargeText && (
            <View className="absolute -right-1 -bottom-1 rounded-full bg-surface p-1">
              <Icon icon={Lock} color="muted" size={12} />
            </View>
          )}
        </Pressable>
        <Pressable
          aria-expanded={isExpanded}
          className={cn('min-h-16 flex-row items-center gap-2 py-3', !isLargeText && 'flex-1')}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="label" className="flex-1">
            {item.question}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" />
        </Pressable>
      </View>
      {isExpanded && (
        <View className="items-start gap-3 pb-4">
          <Text className="leading-relaxed">{item.answer}</Text>
          <Button
            label="Read more"
            accessibleLabel={`Read more: ${item.question}`}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Article', { articleId: item.articleId })}
          />
        </View>
      )}
    </View>
  );
}
