import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';

import { BackupIllustration } from './BackupIllustration';

export function BackupHeroCard({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <HeroCard className="gap-2 p-0">
      <View className="gap-1 px-5 pt-5">
        <Text variant="title" role="heading" className="text-hero-foreground">
          {title}
        </Text>
        <Text className="text-hero-muted">{body}</Text>
      </View>
      <BackupIllustration />
    </HeroCard>
  );
}
