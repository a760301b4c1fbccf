import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard, HeroIntroduction } from '@/components/HeroCard';

import { BackupIllustration } from './BackupIllustration';

export function BackupHeroCard({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <HeroCard className="gap-2 p-0">
      <View className="px-5 pt-5">
        <HeroIntroduction title={title}>{body}</HeroIntroduction>
      </View>
      <BackupIllustration />
    </HeroCard>
  );
}
