import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { HeroCard, HeroTitle } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import type { DateRange } from '@/domain/dates/localDate';
import { formatNonBreakingDates } from '@/domain/dates/nonBreakingDates';
import { useServices } from '@/stores/useServices';
import { useColor } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

function PagesIllustration(): ReactElement {
  const pageColor = useColor('hero-foreground');
  const strokeColor = useColor('hero-start');
  const accentColor = useColor('hero-accent');
  return (
    <View aria-hidden>
      <Svg width={67} height={80} viewBox="0 0 84 100">
        <Rect
          x={16}
          y={8}
          width={62}
          height={84}
          rx={9}
          fill={accentColor}
          opacity={0.5}
          transform="rotate(7 47 50)"
        />
        <Rect x={4} y={6} width={66} height={88} rx={9} fill={pageColor} />
        <G fill={accentColor}>
          {[12, 30, 48].map((x) => (
            <Rect key={x} x={x} y={28} width={14} height={14} rx={4} />
          ))}
        </G>
        <G stroke={strokeColor} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d="M14 18H42" strokeWidth={4} />
          <Path d="M13 53L23 57L32 54L44 63L59 66" strokeWidth={2.5} />
          <Path d="M13 77H61M13 84H45" strokeWidth={2.5} opacity={0.25} />
        </G>
        <Circle cx={59} cy={66} r={3} fill={strokeColor} />
      </Svg>
    </View>
  );
}

export function ReportHeroCard({ range }: { range: DateRange }): ReactElement {
  const { dateFormatter } = useServices();
  const isLargeText = useIsLargeText();
  return (
    <HeroCard className="gap-1">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <HeroTitle>For your doctor</HeroTitle>
          <Text variant="caption" className="text-hero-muted">
            A one-page summary, then your charts and readings.
          </Text>
        </View>
        {!isLargeText && <PagesIllustration />}
      </View>
      <Text variant="label" className="text-hero-accent">
        {formatNonBreakingDates(dateFormatter.formatRange(range))}
      </Text>
    </HeroCard>
  );
}
