import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-bold text-5xl leading-tight tracking-tight text-foreground',
  value: 'font-bold text-4xl leading-tight tracking-tight text-foreground',
  title: 'font-bold text-3xl tracking-tight text-foreground',
  heading: 'font-bold text-xl text-foreground',
  label: 'font-semibold text-base leading-snug text-foreground',
  body: 'font-normal text-base text-foreground',
  caption: 'font-normal text-sm text-muted',
  footnote: 'font-normal text-xs text-muted',
};

/** Text that is already large grows less with the system text size, as in the system's own apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  value: 1.2,
  title: 1.4,
  heading: 1.6,
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
}

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      className={cn(VARIANT_CLASSES[variant], className)}
      {...props}
    />
  );
}
