import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { HeroCard } from '@/components/HeroCard';
import { useColor } from '@/theme/colors';
import { LOBE_ANGLES, LOBE_PATH } from '@/theme/logoShape';

const GROUND_Y = 280;

const PLANTS = [
  { x: 34, y: 214, rootX: 62, scale: 0.42, rotation: 20, opacity: 0.3 },
  { x: 330, y: 206, rootX: 300, scale: 0.46, rotation: -16, opacity: 0.3 },
  { x: 82, y: 142, rootX: 128, scale: 0.8, rotation: -18, opacity: 0.6 },
  { x: 282, y: 132, rootX: 236, scale: 0.72, rotation: 16, opacity: 0.6 },
  { x: 182, y: 104, rootX: 174, scale: 1.32, rotation: 0, opacity: 1 },
];

/** Sorrel plants growing in front of the sun. */
export function WelcomeIllustration(): ReactElement {
  const color = useColor('hero-accent');
  return (
    <HeroCard aria-hidden className="min-h-44 grow p-0">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 10 360 250" preserveAspectRatio="xMidYMax meet">
          {[92, 140, 196].map((radius) => (
            <Circle key={radius} cx={182} cy={104} r={radius} fill={color} opacity={0.06} />
          ))}
          {PLANTS.map(({ x, y, rootX, scale, rotation, opacity }) => (
            <G key={x} opacity={opacity}>
              <Path
                d={`M${x} ${y}Q${x} ${(y + GROUND_Y) / 2} ${rootX} ${GROUND_Y}`}
                fill="none"
                stroke={color}
                strokeWidth={3.5 * scale}
                strokeLinecap="round"
              />
              {LOBE_ANGLES.map((angle) => (
                <Path
                  key={angle}
                  d={LOBE_PATH}
                  fill={color}
                  transform={`translate(${x} ${y}) scale(${scale}) rotate(${angle + rotation})`}
                />
              ))}
            </G>
          ))}
        </Svg>
      </View>
    </HeroCard>
  );
}
