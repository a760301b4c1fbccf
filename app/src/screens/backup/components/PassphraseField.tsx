import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField } from '@/components/fields/TextField';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';

export function PassphraseField<Input extends FieldValues, Output>(
  props: ComponentProps<typeof TextField<Input, Output>>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      secureTextEntry={!isVisible}
      trailing={
        <Pressable
          aria-label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          className="-mr-2.5 size-11 items-center justify-center"
          onPress={() => setIsVisible(!isVisible)}
        >
          <Icon icon={isVisible ? EyeOff : Eye} color="muted" />
        </Pressable>
      }
      {...props}
    />
  );
}
