import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColor, type ColorToken } from '@/theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={useColor(color)} size={size} />
    </View>
  );
}
