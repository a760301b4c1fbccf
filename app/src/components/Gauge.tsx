import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import type { BandTone } from '@/domain/calculators/bandTones';
import { clampValue } from '@/domain/numbers/precision';
import { useColor } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

const WIDTH = 272;
const HEIGHT = 156;
const CENTER = { x: WIDTH / 2, y: 142 };
const RADIUS = 112;
const LABEL_RADIUS = RADIUS + 21;
/** The gap at each inner end of an arc, as a fraction of the half circle. */
const ARC_GAP_FRACTION = 0.03;

export interface GaugeScale {
  minimum: number;
  maximum: number;
  /** Ascending. There is one more band than there are cutoffs. */
  cutoffs: { value: number; label: string }[];
  bandTones: BandTone[];
}

interface GaugeProps {
  scale: GaugeScale;
  value: number;
  /** The marker stays on this band's arc, also when `value` equals a cutoff. */
  bandIndex: number;
  /** Shown under the arc. */
  children: ReactNode;
}

/** `position` runs from 0 at the left end of the half circle to 1 at the right end. */
function getPoint(position: number, radius = RADIUS): { x: number; y: number } {
  const angle = Math.PI * position;
  return { x: CENTER.x - radius * Math.cos(angle), y: CENTER.y - radius * Math.sin(angle) };
}

/** Bands get arcs of equal length, so that a narrow band stays readable. */
function getArcSpan(bandIndex: number, bandCount: number): { start: number; end: number } {
  return {
    start: bandIndex === 0 ? 0 : bandIndex / bandCount + ARC_GAP_FRACTION,
    end: bandIndex === bandCount - 1 ? 1 : (bandIndex + 1) / bandCount - ARC_GAP_FRACTION,
  };
}

function getMarkerPosition({ scale, value, bandIndex }: Omit<GaugeProps, 'children'>): number {
  const lowerValue = scale.cutoffs[bandIndex - 1]?.value ?? scale.minimum;
  const upperValue = scale.cutoffs[bandIndex]?.value ?? scale.maximum;
  const { start, end } = getArcSpan(bandIndex, scale.bandTones.length);
  return start + (end - start) * clampValue((value - lowerValue) / (upperValue - lowerValue), 0, 1);
}

function BandArc({
  tone,
  start,
  end,
}: {
  tone: BandTone;
  start: number;
  end: number;
}): ReactElement {
  const startPoint = getPoint(start);
  const endPoint = getPoint(end);
  return (
    <Path
      d={`M${startPoint.x} ${startPoint.y}A${RADIUS} ${RADIUS} 0 0 1 ${endPoint.x} ${endPoint.y}`}
      fill="none"
      stroke={useColor(`gauge-${tone}`)}
      strokeWidth={15}
      strokeLinecap="round"
    />
  );
}

export function Gauge({ children, ...props }: GaugeProps): ReactElement {
  const { bandTones, cutoffs } = props.scale;
  const marker = getPoint(getMarkerPosition(props));
  const labelColor = useColor('muted');
  const isLargeText = useIsLargeText();

  return (
    // The gap moves a wide chip below the ends of the arc.
    <View className={isLargeText ? 'items-center gap-2' : 'items-center'}>
      <View aria-hidden className="-mb-20">
        <Svg width={WIDTH} height={HEIGHT}>
          {bandTones.map((tone, index) => (
            <BandArc key={index} tone={tone} {...getArcSpan(index, bandTones.length)} />
          ))}
          {cutoffs.map(({ label }, index) => (
            <SvgText
              key={label}
              {...getPoint((index + 1) / bandTones.length, LABEL_RADIUS)}
              dy={2}
              fill={labelColor}
              fontFamily="Figtree_500Medium"
              fontSize={13}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          ))}
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={11}
            fill={useColor('surface')}
            stroke={useColor('foreground')}
            strokeWidth={4}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
