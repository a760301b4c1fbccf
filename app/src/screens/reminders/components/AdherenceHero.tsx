import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { formatPercentage, formatTakenCount } from '@/domain/reminders/reminderText';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { useRecentAdherence } from '../hooks/useRecentAdherence';

export function AdherenceHero(): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const week = useRecentAdherence(7).overall;
  const month = useRecentAdherence(30).overall;
  const hasWeekDoses = week.percentage !== null;

  return (
    <Pressable
      aria-label={`Adherence log. Last 7 days: ${formatPercentage(week)}. Last 30 days: ${formatPercentage(month)}`}
      onPress={() => navigation.navigate('AdherenceLog')}
    >
      <HeroCard className="flex-row items-center gap-3.5">
        {!isLargeText && (
          <ProgressRing progress={(week.percentage ?? 0) / 100} color="hero-accent">
            {hasWeekDoses ? (
              <Text variant="heading" className="text-hero-foreground">
                {formatPercentage(week)}
              </Text>
            ) : (
              <Icon icon={Pill} color="hero-accent" size={28} />
            )}
          </ProgressRing>
        )}
        <View className="flex-1">
          {isLargeText && hasWeekDoses && (
            <Text variant="display" className="text-hero-foreground">
              {formatPercentage(week)}
            </Text>
          )}
          <Text variant="heading" className="text-2xl text-hero-foreground">
            Last 7 days
          </Text>
          <Text variant="caption" className="text-hero-muted">
            {formatTakenCount(week)}
          </Text>
          {month.percentage !== null && (
            <Text variant="caption" className="pt-1.5 text-hero-muted">
              Last 30 days:{' '}
              <Text variant="caption" className="font-bold text-hero-foreground">
                {formatPercentage(month)}
              </Text>
            </Text>
          )}
        </View>
        <View className="-ml-3">
          <Icon icon={ChevronRight} color="hero-foreground" />
        </View>
      </HeroCard>
    </Pressable>
  );
}
