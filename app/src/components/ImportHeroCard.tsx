import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard, HeroIntroduction } from './HeroCard';
import { Icon } from './Icon';
import { Logo } from './Logo';

const TILE_CLASS = 'size-16 items-center justify-center rounded-[20px]';

interface ImportHeroCardProps {
  sourceIcon: LucideIcon;
  children: ReactNode;
}

export function ImportHeroCard({ sourceIcon, children }: ImportHeroCardProps): ReactElement {
  return (
    <HeroCard className="gap-4 p-5">
      <View aria-hidden className="flex-row items-center gap-3">
        <View className={`${TILE_CLASS} border-2 border-hero-accent`}>
          <Icon icon={sourceIcon} color="hero-accent" size={30} />
        </View>
        <Icon icon={ArrowRight} color="hero-accent" />
        <View className={`${TILE_CLASS} bg-hero-accent`}>
          <Logo size={40} color="hero-end" />
        </View>
      </View>
      <HeroIntroduction title="Bring your readings in">{children}</HeroIntroduction>
    </HeroCard>
  );
}
