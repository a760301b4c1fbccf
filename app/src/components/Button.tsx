import { Button as HeroButton } from 'heroui-native/button';
import { Spinner } from 'heroui-native/spinner';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useColor, type ColorToken } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Icon } from './Icon';

const VARIANTS = {
  primary: { heroVariant: 'primary', color: 'accent-foreground', labelClass: '' },
  secondary: { heroVariant: 'tertiary', color: 'foreground', labelClass: '' },
  text: { heroVariant: 'ghost', color: 'accent', labelClass: 'text-accent' },
  danger: { heroVariant: 'danger', color: 'danger-foreground', labelClass: '' },
  dangerText: { heroVariant: 'ghost', color: 'danger', labelClass: 'text-danger' },
} as const satisfies Record<string, { heroVariant: string; color: ColorToken; labelClass: string }>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibleLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** For a button inside a card or a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  accessibleLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  className,
  onPress,
}: ButtonProps): ReactElement {
  const { heroVariant, color, labelClass } = VARIANTS[variant];
  const spinnerColor = useColor(color);
  const isLargeText = useIsLargeText();
  return (
    <HeroButton
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      variant={heroVariant}
      isDisabled={isDisabled || isLoading}
      className={cn(
        'h-auto max-w-full gap-1.5 rounded-4xl py-2',
        isCompact ? 'min-h-11' : 'min-h-13',
        className,
      )}
      onPress={() => onPress()}
    >
      {isLoading ? (
        <Spinner aria-hidden size="sm" color={spinnerColor} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} color={color} size={18} />
      )}
      <HeroButton.Label
        className={cn('shrink text-center font-semibold leading-tight', labelClass)}
      >
        {label}
      </HeroButton.Label>
    </HeroButton>
  );
}
