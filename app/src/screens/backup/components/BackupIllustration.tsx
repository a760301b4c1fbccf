import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColor } from '@/theme/colors';
import { LOBE_ANGLES, LOBE_PATH } from '@/theme/logoShape';

const WIDTH = 360;
const HEIGHT = 132;
const PHONE_CENTERS_X = [56, 304];
const CLOUD_PATH = 'M146 96a25 25 0 0 1-3-49.8a35 35 0 0 1 67-7.2a28.6 28.6 0 0 1 3 57Z';
const LINK_PATHS = ['M88 92Q104 90 116 79', 'M272 92Q259 90 247 79'];

/** Two phones, linked through a cloud with a padlock. */
export function BackupIllustration(): ReactElement {
  const color = useColor('hero-accent');
  const darkColor = useColor('hero-end');
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d="M0 132Q180 84 360 132Z" fill={color} opacity={0.1} />
        {LINK_PATHS.map((path) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={[0.1, 7]}
          />
        ))}
        {PHONE_CENTERS_X.map((x) => (
          <G key={x}>
            <Rect
              x={x - 25}
              y={52}
              width={50}
              height={96}
              rx={11}
              fill={darkColor}
              stroke={color}
              strokeWidth={2.5}
            />
            <Rect x={x - 7} y={58} width={14} height={3} rx={1.5} fill={color} />
            {LOBE_ANGLES.map((angle) => (
              <Path
                key={angle}
                d={LOBE_PATH}
                fill={color}
                transform={`translate(${x} 98) scale(0.32) rotate(${angle})`}
              />
            ))}
          </G>
        ))}
        <Path d={CLOUD_PATH} fill={color} />
        <Path d="M171 56v-7a9 9 0 0 1 18 0v7" fill="none" stroke={darkColor} strokeWidth={4} />
        <Rect x={164} y={55} width={32} height={26} rx={6} fill={darkColor} />
        <Circle cx={180} cy={68} r={3.5} fill={color} />
      </Svg>
    </View>
  );
}
