import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { HeroCard, HeroTitle } from '@/components/HeroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ProLockCard } from '@/components/pro/ProLockCard';
import { useColor } from '@/theme/colors';

const ILLUSTRATION_BAR_HEIGHTS = [44, 52, 36, 42, 30, 34, 22, 28, 16, 20, 12, 14];

/** What Insights shows with Pro. */
export function InsightsOffer(): ReactElement {
  const color = useColor('hero-accent');
  return (
    <>
      <HeroCard className="p-5">
        <HeroTitle>See how far you’ve come</HeroTitle>
        <View aria-hidden>
          <Svg width="100%" height={120} viewBox="0 0 300 120">
            {ILLUSTRATION_BAR_HEIGHTS.map((height, index) => (
              <Rect
                key={index}
                x={4 + index * 25}
                y={120 - height}
                width={16}
                height={height}
                rx={5}
                fill={color}
                opacity={0.25}
              />
            ))}
            <Path
              d="M10 14C50 6 70 36 110 34S170 46 200 58S260 70 288 76"
              fill="none"
              stroke={color}
              strokeWidth={4}
              strokeLinecap="round"
            />
            <Circle cx={288} cy={76} r={7} fill={color} />
          </Svg>
        </View>
      </HeroCard>
      <ListGroup>
        <ListRow
          icon={ChartSpline}
          title="One timeline"
          description="Weight, glucose, alcohol and FIB-4"
        />
        <ListRow
          icon={GitCompareArrows}
          tone="blue"
          title="Then and now"
          description="Any period beside the one before"
        />
        <ListRow
          icon={CalendarCheck}
          tone="success"
          title="Habit calendar"
          description="Every day you’ve logged"
        />
      </ListGroup>
      <ProLockCard
        title="Insights is part of Pro"
        body="Everything you log now will be here when you unlock it."
      />
    </>
  );
}
