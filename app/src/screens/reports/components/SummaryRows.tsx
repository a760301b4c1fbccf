import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { StatusChip } from '@/components/StatusChip';
import { Text, type TextVariant } from '@/components/Text';
import type {
  FlagSummary,
  MedicineSummary,
  ReportFact,
  ScoreSummary,
} from '@/domain/reports/report';
import { REPORT_TEXTS } from '@/domain/reports/reportTexts';
import { useIsLargeText } from '@/theme/useIsLargeText';

const MAX_HALF_WIDTH_LENGTH = 16;

/** A title with a value at its trailing edge, above captions. */
function SummaryRow({
  title,
  trailing,
  children,
}: {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <View accessible className="gap-0.5 border-t border-separator pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="label" className="max-w-full">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

export function ScoreRow({ score: { name, result } }: { score: ScoreSummary }): ReactElement {
  if (!result) {
    return (
      <SummaryRow title={name} trailing={<Text variant="caption">{REPORT_TEXTS.noScore}</Text>} />
    );
  }
  return (
    <SummaryRow
      title={name}
      trailing={
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading">{result.value}</Text>
          <StatusChip label={result.band} tone={result.tone} />
        </View>
      }
    >
      <Text variant="caption" className="text-foreground">
        {result.date}
      </Text>
      <View className="flex-row flex-wrap gap-1 py-1">
        {result.inputs.map((input) => (
          <View key={input} className="max-w-full rounded-lg bg-surface-secondary px-2 py-0.5">
            <Text variant="caption">{input}</Text>
          </View>
        ))}
      </View>
      <Text variant="footnote">{result.notes.join('. ')}</Text>
    </SummaryRow>
  );
}

export function FlagRow({
  flag: { title, detail, isUrgent },
}: {
  flag: FlagSummary;
}): ReactElement {
  return (
    <SummaryRow
      title={title}
      trailing={isUrgent && <StatusChip icon={TriangleAlert} label="Urgent" tone="danger" />}
    >
      <Text variant="caption">{detail}</Text>
    </SummaryRow>
  );
}

export function MedicineRow({ medicine }: { medicine: MedicineSummary }): ReactElement {
  const { name, schedule, percentage, takenCount } = medicine;
  return (
    <SummaryRow
      title={name}
      trailing={percentage !== null && <Text variant="heading">{percentage}</Text>}
    >
      <Text variant="caption">{schedule}</Text>
      <Text variant="caption">{takenCount}</Text>
    </SummaryRow>
  );
}

export function FactGrid({
  facts,
  valueVariant = 'heading',
}: {
  facts: ReportFact[];
  valueVariant?: TextVariant;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {facts.map(({ label, value, caption }) => (
        <View
          key={label}
          accessible
          className={isLargeText || value.length > MAX_HALF_WIDTH_LENGTH ? 'w-full' : 'w-1/2 pr-2'}
        >
          <Text variant="caption">{label}</Text>
          <Text variant={valueVariant}>{value}</Text>
          {caption !== undefined && <Text variant="footnote">{caption}</Text>}
        </View>
      ))}
    </View>
  );
}
