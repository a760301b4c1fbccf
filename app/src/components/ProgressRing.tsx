import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColor, type ColorToken } from '@/theme/colors';

const STROKE_WIDTH = 9;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorToken;
  size?: number;
  /** Shown in the center. */
  children: ReactNode;
}

export function ProgressRing({
  progress,
  color = 'accent',
  size = 84,
  children,
}: ProgressRingProps): ReactElement {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: useColor(color),
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} opacity={0.2} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
