import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { HeroCard, HeroIntroduction } from '@/components/HeroCard';
import { useColor } from '@/theme/colors';
import { LOBE_ANGLES, LOBE_PATH } from '@/theme/logoShape';

const WIDTH = 360;
const HEIGHT = 112;
const TREND_PATH = 'M0 100Q24 100 48 97T124 92T206 86T296 80T360 74';

/** `rootY` lies on TREND_PATH. */
const PLANTS = [
  { x: 48, y: 81, rootY: 97, scale: 0.2, rotation: -14, opacity: 0.55 },
  { x: 124, y: 66, rootY: 92, scale: 0.34, rotation: 12, opacity: 0.7 },
  { x: 206, y: 50, rootY: 86, scale: 0.5, rotation: -10, opacity: 0.85 },
  { x: 296, y: 36, rootY: 80, scale: 0.7, rotation: 4, opacity: 1 },
];

/** A sorrel plant that grows from one point of a chart to the next. */
function GrowthIllustration(): ReactElement {
  const color = useColor('hero-accent');
  const pointColor = useColor('hero-foreground');
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={`${TREND_PATH}V${HEIGHT}H0Z`} fill={color} opacity={0.14} />
        <Path d={TREND_PATH} fill="none" stroke={color} strokeWidth={2.5} />
        {PLANTS.map(({ x, y, rootY, scale, rotation, opacity }) => (
          <G key={x}>
            <G opacity={opacity}>
              <Path d={`M${x} ${y}V${rootY}`} stroke={color} strokeWidth={1 + 2 * scale} />
              {LOBE_ANGLES.map((angle) => (
                <Path
                  key={angle}
                  d={LOBE_PATH}
                  fill={color}
                  transform={`translate(${x} ${y}) scale(${scale}) rotate(${angle + rotation})`}
                />
              ))}
            </G>
            <Circle cx={x} cy={rootY} r={4.5} fill={pointColor} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

export function ProHeroCard({ isOwned }: { isOwned: boolean }): ReactElement {
  return (
    <HeroCard className="gap-2 p-0">
      <View className="px-5 pt-5">
        <HeroIntroduction title={isOwned ? 'Pro is yours' : 'See how far you’ve come'}>
          {isOwned ? 'Thank you. There’s nothing more to pay.' : 'Pay once. No subscription.'}
        </HeroIntroduction>
      </View>
      <GrowthIllustration />
    </HeroCard>
  );
}
