import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColor } from '@/theme/colors';
import { LOBE_ANGLES, LOBE_PATH } from '@/theme/logoShape';

const WIDTH = 320;
const HEIGHT = 140;

const ROWS = [
  { y: 52, lineWidth: 56, isChecked: true },
  { y: 82, lineWidth: 44, isChecked: true },
  { y: 112, lineWidth: 52, isChecked: false },
];
const PLANTS = [
  { x: 52, y: 92, scale: 0.52, rotation: -16 },
  { x: 268, y: 76, scale: 0.66, rotation: 14 },
];

/** A clipboard between two sorrel plants, for the bottom edge of a HeroCard. */
export function ChecklistIllustration(): ReactElement {
  const accentColor = useColor('hero-accent');
  const paperColor = useColor('hero-foreground');
  const inkColor = useColor('hero-start');

  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={160} cy={140} r={134} fill={accentColor} opacity={0.07} />
        {PLANTS.map(({ x, y, scale, rotation }) => (
          <G key={x} opacity={0.7}>
            <Path d={`M${x} ${y}V${HEIGHT}`} stroke={accentColor} strokeWidth={2.5} />
            {LOBE_ANGLES.map((angle) => (
              <Path
                key={angle}
                d={LOBE_PATH}
                fill={accentColor}
                transform={`translate(${x} ${y}) scale(${scale}) rotate(${angle + rotation})`}
              />
            ))}
          </G>
        ))}
        <Rect x={100} y={20} width={120} height={HEIGHT} rx={16} fill={paperColor} />
        <Rect x={136} y={11} width={48} height={18} rx={9} fill={accentColor} />
        {ROWS.map(({ y, lineWidth, isChecked }) => (
          <G key={y}>
            <Circle cx={126} cy={y} r={10} fill={inkColor} opacity={isChecked ? 1 : 0.2} />
            {isChecked && (
              <Path
                d={`M121.5 ${y}l3.2 3.4l6 -6.6`}
                fill="none"
                stroke={paperColor}
                strokeWidth={2.4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
            <Rect
              x={146}
              y={y - 4}
              width={lineWidth}
              height={8}
              rx={4}
              fill={inkColor}
              opacity={0.2}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
