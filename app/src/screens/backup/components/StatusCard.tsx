import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard, HeroTitle } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import type { BackupProgress } from '@/domain/backup/backupProgress';
import { useIsLargeText } from '@/theme/useIsLargeText';

interface StatusCardProps {
  title: string;
  caption: string;
  icon: LucideIcon;
  /** Fills the ring while there is no `progress`. */
  isComplete?: boolean;
  /** Replaces the icon and the caption. */
  progress?: BackupProgress | null;
}

export function StatusCard({
  title,
  caption,
  icon,
  isComplete = false,
  progress,
}: StatusCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const percent = progress?.percent ?? (isComplete ? 100 : 0);
  const progressProps = progress && {
    accessible: true,
    role: 'progressbar' as const,
    'aria-label': `${title}: ${progress.label}`,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <HeroCard className={isLargeText ? 'items-start' : 'flex-row items-center gap-4'}>
      <View {...progressProps}>
        <ProgressRing progress={percent / 100} color="hero-accent">
          {progress ? (
            <Text variant="heading" maxFontSizeMultiplier={1} className="text-hero-foreground">
              {percent}%
            </Text>
          ) : (
            <Icon icon={icon} color="hero-foreground" size={32} />
          )}
        </ProgressRing>
      </View>
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>
        <HeroTitle>{title}</HeroTitle>
        <Text variant="caption" className="text-hero-muted">
          {progress ? `${progress.label}…` : caption}
        </Text>
      </View>
    </HeroCard>
  );
}
