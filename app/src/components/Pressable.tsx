import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

/** A pressable area that dims while it is pressed. Its role defaults to button. */
export function Pressable({ className, ...props }: PressableProps): ReactElement {
  return (
    <NativePressable role="button" className={cn('active:opacity-60', className)} {...props} />
  );
}
