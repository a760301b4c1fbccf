import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { ValueText } from '@/components/ValueText';
import type { BloodTest, MeasuredFieldId } from '@/domain/labs/bloodTest';
import { LAB_FIELDS } from '@/domain/labs/labFields';
import { getDisplayParts, getUnit } from '@/domain/units/quantity';

import { PreviousResults } from './PreviousResults';

interface ValueRowProps {
  fieldId: MeasuredFieldId;
  value: number;
  /** Earlier results are converted to this unit too. */
  unitId: string | undefined;
  earlierTests: BloodTest[];
}

export function ValueRow({ fieldId, value, unitId, earlierTests }: ValueRowProps): ReactElement {
  const unit = getUnit(LAB_FIELDS[fieldId], unitId);
  const previousResults = earlierTests.flatMap(
    ({ localDate, values: { [fieldId]: earlierValue } }) =>
      earlierValue === null
        ? []
        : [{ localDate, text: getDisplayParts(earlierValue, unit)[0].text }],
  );

  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 py-3">
        <Text variant="label">{LAB_FIELDS[fieldId].label}</Text>
        <ValueText parts={getDisplayParts(value, unit)} variant="heading" />
      </View>
      <PreviousResults results={previousResults} />
    </View>
  );
}
