import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColor, type ColorToken } from '@/theme/colors';
import { LOBE_ANGLES, LOBE_PATH, LOGO_VIEW_BOX } from '@/theme/logoShape';

export function Logo({
  size,
  color = 'accent',
}: {
  size: number;
  color?: ColorToken;
}): ReactElement {
  const fill = useColor(color);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX}>
        {LOBE_ANGLES.map((angle) => (
          <Path key={angle} d={LOBE_PATH} fill={fill} transform={`rotate(${angle})`} />
        ))}
      </Svg>
    </View>
  );
}
