import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps<Input extends FieldValues, Output>
  extends Omit<FieldProps, 'errorMessage'>, Omit<InputBoxProps, 'value' | 'onChangeText'> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputBox
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        {...inputProps}
      />
    </Field>
  );
}
