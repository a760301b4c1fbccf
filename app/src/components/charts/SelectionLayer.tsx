import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { getPlotOffset, PLOT_MARGIN, type Plot } from '@/domain/charts/plot';
import { findNearestIndex, type ChartPoint } from '@/domain/charts/timeSeries';
import { clampValue } from '@/domain/numbers/precision';

import { Text } from '../Text';

const TOOLTIP_WIDTH = 164;
/** The distance from the top of the tooltip to the point below it. */
const TOOLTIP_OFFSET = 66;
const MARKER_SIZE = 14;

interface SelectionLayerProps {
  plot: Plot;
  points: ChartPoint[];
  getPointLabel(index: number): { title: string; caption: string };
}

/** Shows the value nearest to a touch. A second tap on the same point hides it. */
export function SelectionLayer({ plot, points, getPointLabel }: SelectionLayerProps): ReactElement {
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint>();
  const selectedIndex = selectedPoint ? points.indexOf(selectedPoint) : -1;

  function findTouchedPoint({ nativeEvent }: GestureResponderEvent): ChartPoint | undefined {
    return points[findNearestIndex(points, (nativeEvent.locationX - PLOT_MARGIN) / plot.width)];
  }

  function renderSelection(point: ChartPoint): ReactElement {
    const { x, y } = getPlotOffset(plot, point);
    const { title, caption } = getPointLabel(selectedIndex);
    return (
      <View className="pointer-events-none absolute inset-0">
        <View
          className="absolute w-px bg-border"
          style={{ left: x, top: PLOT_MARGIN, height: plot.height }}
        />
        <View
          className="absolute rounded-full border-[3px] border-foreground bg-surface"
          style={{
            left: x - MARKER_SIZE / 2,
            top: y - MARKER_SIZE / 2,
            width: MARKER_SIZE,
            height: MARKER_SIZE,
          }}
        />
        <View
          className="absolute items-center rounded-xl bg-foreground px-2 py-1.5"
          style={{
            width: TOOLTIP_WIDTH,
            left: clampValue(
              x - TOOLTIP_WIDTH / 2,
              0,
              plot.width + 2 * PLOT_MARGIN - TOOLTIP_WIDTH,
            ),
            top: y > TOOLTIP_OFFSET ? y - TOOLTIP_OFFSET : y + MARKER_SIZE,
          }}
        >
          <Text variant="label" maxFontSizeMultiplier={1.2} className="text-center text-background">
            {title}
          </Text>
          <Text
            variant="footnote"
            maxFontSizeMultiplier={1.2}
            className="text-center text-background"
          >
            {caption}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <>
      {selectedPoint && selectedIndex >= 0 && renderSelection(selectedPoint)}
      <View
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => {
          const point = findTouchedPoint(event);
          setSelectedPoint(point === selectedPoint ? undefined : point);
        }}
        onResponderMove={(event) => setSelectedPoint(findTouchedPoint(event))}
        onResponderTerminate={() => setSelectedPoint(undefined)}
      />
    </>
  );
}
