import type { ReactElement } from 'react';

import { Card } from './Card';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

export function ProgressCard({
  label,
  percentage,
}: {
  label: string;
  percentage: number;
}): ReactElement {
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="items-center py-8"
    >
      <ProgressRing progress={percentage / 100}>
        <Text variant="label" maxFontSizeMultiplier={1.2} className="text-[18px] leading-snug">
          {percentage}%
        </Text>
      </ProgressRing>
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
