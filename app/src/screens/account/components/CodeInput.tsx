import { cn } from 'heroui-native/utils';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { getInputBoxClass } from '@/components/fields/Field';
import { Text } from '@/components/Text';
import { CODE_LENGTH, extractCode } from '@/domain/account/signIn';

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/**
 * One transparent input over a box per digit, so that autofill, paste and screen readers see a
 * single field. It has no `maxLength`, which would truncate a pasted "123 456".
 */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={cn(
              getInputBoxClass({ isFocused: isFocused && index === code.length, isInvalid }),
              'min-h-15 flex-1 justify-center rounded-xl px-0',
            )}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor="transparent"
        // iOS sends no touches, and so offers no Paste, to a view with an opacity below 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02]"
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
