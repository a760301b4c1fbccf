import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';

interface PeriodStepperProps {
  /** Completes the buttons' names: "Previous day", "Next day". */
  periodName: string;
  hasPrevious?: boolean;
  hasNext: boolean;
  /** Shown between the buttons. */
  children: ReactNode;
  onStep(direction: -1 | 1): void;
}

export function PeriodStepper({
  periodName,
  hasPrevious = true,
  hasNext,
  children,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        accessibleLabel={`Previous ${periodName}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        icon={ChevronRight}
        accessibleLabel={`Next ${periodName}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
