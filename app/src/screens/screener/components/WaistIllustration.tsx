import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useColor } from '@/theme/colors';

const WIDTH = 300;
const HEIGHT = 184;
const BODY_CENTER_X = 92;
const LABEL_X = 196;

// These paths draw the left half of the body around x = 0. The right half is their mirror image.
const BODY_PATH =
  'M1 0H-13V6Q-14 15 -28 19L-46 24Q-61 29 -65 48L-81 132Q-82 142 -74 143Q-67 144 -64 134L-47 64Q-42 86 -42 104Q-42 118 -47 136Q-53 158 -50 184H-5L0 172H1Z';
const BONES_PATH =
  'M-5 44Q-20 54 -35 48M-5 55Q-19 67 -34 62M-7 67Q-18 81 -33 77M-37 141Q-32 128 -20 135Q-12 141 -10 152';
const MIRROR_SCALES = [1, -1];

const TAPE_PATH = 'M-44 98Q0 106 44 98V111Q0 119 -44 111Z';
const TAPE_TICK_OFFSETS = [-36, -28, -20, -12, -4, 4, 12];

const BODY_LABELS = [
  { label: 'Bottom of ribs', x: 28, y: 78, isTape: false },
  { label: 'Measure here', x: 44, y: 105, isTape: true },
  { label: 'Top of hips', x: 28, y: 133, isTape: false },
];

export function WaistIllustration(): ReactElement {
  const accentColor = useColor('accent');
  const mutedColor = useColor('muted');
  const tapeColor = useColor('gauge-warning');
  const tickColor = useColor('hero-end');

  return (
    <View
      accessible
      role="img"
      aria-label="A tape measure around the waist, halfway between the ribs and the hips"
      className="w-full max-w-80 self-center"
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G transform={`translate(${BODY_CENTER_X} 0)`}>
          <G opacity={0.18}>
            {MIRROR_SCALES.map((scale) => (
              <Path key={scale} d={BODY_PATH} fill={accentColor} transform={`scale(${scale} 1)`} />
            ))}
          </G>
          {MIRROR_SCALES.map((scale) => (
            <Path
              key={scale}
              d={BONES_PATH}
              fill="none"
              stroke={accentColor}
              strokeWidth={3}
              strokeLinecap="round"
              opacity={0.55}
              transform={`scale(${scale} 1)`}
            />
          ))}
          <Path d={TAPE_PATH} fill={tapeColor} />
          {TAPE_TICK_OFFSETS.map((x, index) => (
            <Path
              key={x}
              d={`M${x} ${102 - 4 * (x / 44) ** 2}v${index % 2 === 0 ? 7 : 4}`}
              stroke={tickColor}
              strokeWidth={1.2}
            />
          ))}
          <Rect x={19} y={97} width={13} height={20} rx={4} fill={tickColor} stroke={tapeColor} />
        </G>
        {BODY_LABELS.map(({ label, x, y, isTape }) => {
          const color = isTape ? accentColor : mutedColor;
          return (
            <G key={label}>
              <Path
                d={`M${BODY_CENTER_X + x} ${y}H${LABEL_X - 8}`}
                stroke={color}
                strokeWidth={1.5}
                strokeDasharray={isTape ? undefined : [3, 4]}
              />
              <Circle cx={BODY_CENTER_X + x} cy={y} r={3} fill={color} />
              <SvgText
                x={LABEL_X}
                y={y + 5}
                fill={color}
                fontFamily={isTape ? 'Figtree_700Bold' : 'Figtree_500Medium'}
                fontSize={15}
              >
                {label}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
