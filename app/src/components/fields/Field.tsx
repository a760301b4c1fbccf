import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

const CAPTION_LINE_HEIGHT = 20;

export interface FieldProps {
  label: string;
  /** A few words beside the label. */
  hint?: string;
  errorMessage?: string;
}

/** Returns the classes of the box around an input. */
export function getInputBoxClass({
  isFocused = false,
  isInvalid = false,
}: {
  isFocused?: boolean;
  isInvalid?: boolean;
}): string {
  return cn(
    'min-h-13 flex-row items-center gap-2 rounded-2xl border-2 border-transparent bg-surface-secondary px-3.5',
    isFocused && 'border-accent',
    isInvalid && 'border-danger',
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="justify-center" style={{ height: CAPTION_LINE_HEIGHT * fontScale }}>
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Text variant="caption" className="flex-1 font-medium text-danger">
        {message}
      </Text>
    </View>
  );
}

/** A label with its hint, a control, and its error. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="label" className="max-w-full">
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" className="max-w-full">
            {hint}
          </Text>
        )}
      </View>
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}
