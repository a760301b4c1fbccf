import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import {
  countRangeDays,
  FREE_CHART_DAY_COUNT,
  stepPeriod,
  type ChartPeriod,
} from '@/domain/charts/chartPeriod';
import type { DateRange, LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/stores/clock';
import { useIsPro } from '@/stores/useIsPro';
import { useServices } from '@/stores/useServices';

import { Card } from '../Card';
import type { ChoiceOption } from '../fields/ChoiceChips';
import { PeriodButton } from '../fields/PeriodButton';
import { PeriodStepper } from '../fields/PeriodStepper';
import { SegmentedControl } from '../fields/SegmentedControl';
import { DateRangeSheet } from './DateRange.sheet';

/** A number of trailing days, or all time. */
export type PeriodPreset = ChoiceOption<number | 'all'>;

interface PeriodSelectorProps {
  presets: PeriodPreset[];
  period: ChartPeriod;
  /** The dates that `period` resolves to. */
  range: DateRange;
  /** The date of the earliest record, before which there is nothing to look back at. */
  firstDate: LocalDate | undefined;
  /** The preset that needs no Pro. */
  freeDayCount?: number;
  onChange(period: ChartPeriod): void;
}

/** Chooses the dates of a chart or a report. Without Pro, every preset but the free one opens the Pro screen. */
export function PeriodSelector({
  presets,
  period,
  range,
  firstDate,
  freeDayCount = FREE_CHART_DAY_COUNT,
  onChange,
}: PeriodSelectorProps): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useServices();
  const today = useToday();
  const isPro = useIsPro();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function isLocked(value: PeriodPreset['value']): boolean {
    return !isPro && value !== freeDayCount;
  }

  function selectPreset(value: PeriodPreset['value']): void {
    if (isLocked(value)) navigation.navigate('Pro');
    else onChange(value === 'all' ? { kind: 'all' } : { kind: 'trailing', dayCount: value });
  }

  return (
    <>
      <SegmentedControl
        accessibleLabel="Period"
        options={presets.map((preset) => ({ ...preset, isLocked: isLocked(preset.value) }))}
        value={period.kind === 'all' ? 'all' : countRangeDays(range)}
        onChange={selectPreset}
      />
      {isPro && (
        <Card className="p-1.5">
          <PeriodStepper
            periodName="period"
            hasPrevious={firstDate !== undefined && firstDate < range.startDate}
            hasNext={range.endDate < today}
            onStep={(direction) => onChange(stepPeriod(range, direction, today))}
          >
            <PeriodButton
              accessibleLabel="Dates"
              text={dateFormatter.formatRange(range)}
              onPress={() => setIsSheetOpen(true)}
            />
          </PeriodStepper>
        </Card>
      )}
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={range}
          onConfirm={(selectedRange) => onChange({ kind: 'fixed', range: selectedRange })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
