import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { cn } from 'heroui-native/utils';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';

import { useColor } from '@/theme/colors';

import { getInputBoxClass } from './Field';

// A sheet moves above the keyboard only for its own input component.
const SheetTextInput = withUniwind(BottomSheetTextInput) as unknown as typeof TextInput;

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** A unit or a control inside the box, after the text. */
  trailing?: ReactNode;
}

export function InputBox({
  isInvalid,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;

  return (
    <View className={cn(getInputBoxClass({ isFocused, isInvalid }), className)}>
      <Input
        className="min-w-0 flex-1 py-2.5 font-medium text-lg leading-tight text-foreground"
        placeholderTextColor={useColor('muted')}
        cursorColor={useColor('accent')}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
