import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { formatNonBreakingDates } from '@/domain/dates/nonBreakingDates';

import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

/** Keeps one date on one line between the buttons of a PeriodStepper, at 320 points. */
const MAX_FONT_SCALE = 1.4;

interface PeriodButtonProps {
  /** Precedes `text` for screen readers. */
  accessibleLabel: string;
  /** A day, or a range that wraps only at its dash. */
  text: string;
  onPress(): void;
}

/** The current period of a PeriodStepper, which opens a picker. */
export function PeriodButton({ accessibleLabel, text, onPress }: PeriodButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={`${accessibleLabel}: ${text}`}
      className="min-h-11 max-w-full flex-row items-center gap-1"
      onPress={() => onPress()}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-center text-[16px] leading-snug"
      >
        {formatNonBreakingDates(text)}
      </Text>
      <Icon icon={ChevronDown} color="muted" size={16} />
    </Pressable>
  );
}
