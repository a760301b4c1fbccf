import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColor } from '@/theme/colors';

/** A question and its answer. */
export function ChatIllustration(): ReactElement {
  const accent = useColor('accent');
  const onAccent = useColor('accent-foreground');
  const surface = useColor('surface');
  const outline = useColor('separator');
  const line = useColor('border');
  return (
    <View aria-hidden className="items-center">
      <Svg width={220} height={148} viewBox="0 0 220 148">
        <Circle cx={110} cy={74} r={74} fill={accent} opacity={0.12} />
        <Path
          d="M100 20h86a18 18 0 0 1 18 18v25a5 5 0 0 1-5 5h-99a18 18 0 0 1-18-18V38a18 18 0 0 1 18-18z"
          fill={accent}
        />
        <Rect x={100} y={34} width={86} height={7} rx={3.5} fill={onAccent} />
        <Rect x={100} y={48} width={52} height={7} rx={3.5} fill={onAccent} opacity={0.6} />
        <Path
          d="M34 78h106a18 18 0 0 1 18 18v16a18 18 0 0 1-18 18H21a5 5 0 0 1-5-5V96a18 18 0 0 1 18-18z"
          fill={surface}
          stroke={outline}
          strokeWidth={1.5}
        />
        <Circle cx={43} cy={104} r={15} fill={accent} opacity={0.16} />
        <Path d="M43 97v14M36 104h14" stroke={accent} strokeWidth={4} strokeLinecap="round" />
        <Rect x={68} y={94} width={72} height={7} rx={3.5} fill={line} opacity={0.7} />
        <Rect x={68} y={108} width={46} height={7} rx={3.5} fill={line} opacity={0.4} />
      </Svg>
    </View>
  );
}
