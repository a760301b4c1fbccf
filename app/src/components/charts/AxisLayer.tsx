import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import type { AxisMark } from '@/domain/charts/chartLayout';
import { DATE_LABEL_ANCHORS, getPlotOffset, PLOT_MARGIN, type Plot } from '@/domain/charts/plot';
import { useColor } from '@/theme/colors';

export const DATE_AXIS_HEIGHT = 18;

interface AxisLayerProps {
  plot: Plot;
  ticks: AxisMark[];
  thresholds: AxisMark[];
  /** The dates at the start, middle and end of the plot. Empty to omit the date axis. */
  dateLabels: string[];
}

export function AxisLayer({ plot, ticks, thresholds, dateLabels }: AxisLayerProps): ReactElement {
  const gridColor = useColor('separator');
  const thresholdColor = useColor('warning');
  const labelProps = { fill: useColor('muted'), fontFamily: 'Figtree_500Medium', fontSize: 12 };
  const lineProps = { x1: PLOT_MARGIN, x2: PLOT_MARGIN + plot.width };
  const getY = (value: number): number => getPlotOffset(plot, { position: 0, value }).y;

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        {ticks.map(({ value, label }) => (
          <Fragment key={value}>
            <Line {...lineProps} y1={getY(value)} y2={getY(value)} stroke={gridColor} />
            <SvgText {...labelProps} x={lineProps.x2 + PLOT_MARGIN} y={getY(value) + 4}>
              {label}
            </SvgText>
          </Fragment>
        ))}
        {thresholds.map(({ value, label }) => (
          <Fragment key={value}>
            <Line
              {...lineProps}
              y1={getY(value)}
              y2={getY(value)}
              stroke={thresholdColor}
              strokeDasharray={[4, 4]}
            />
            <SvgText
              {...labelProps}
              fill={thresholdColor}
              x={lineProps.x2 + PLOT_MARGIN}
              y={getY(value) + 4}
            >
              {label}
            </SvgText>
          </Fragment>
        ))}
        {dateLabels.map((label, index) => (
          <SvgText
            key={index}
            {...labelProps}
            x={PLOT_MARGIN + (plot.width * index) / 2}
            y={2 * PLOT_MARGIN + plot.height + DATE_AXIS_HEIGHT - 6}
            textAnchor={DATE_LABEL_ANCHORS[index]}
          >
            {label}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
