import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useServices } from '@/stores/useServices';

const TILE_CLASS = 'size-16 items-center justify-center rounded-[20px]';

export function IntroductionCard(): ReactElement {
  const { name } = useServices().healthImport.healthApp;
  return (
    <HeroCard className="gap-4 p-5">
      <View aria-hidden className="flex-row items-center gap-3">
        <View className={`${TILE_CLASS} border-2 border-hero-accent`}>
          <Icon icon={Heart} color="hero-accent" size={30} />
        </View>
        <Icon icon={ArrowRight} color="hero-accent" />
        <View className={`${TILE_CLASS} bg-hero-accent`}>
          <Logo size={40} color="hero-end" />
        </View>
      </View>
      <View className="gap-1">
        <Text variant="heading" role="heading" className="text-2xl text-hero-foreground">
          Bring your readings in
        </Text>
        <Text className="text-hero-muted">
          Sorrel copies your past readings from {name}, then adds new ones each time you open it.
        </Text>
      </View>
    </HeroCard>
  );
}
