import type { ReactElement } from 'react';

interface CheckboxProps {
  label: string;
  isInitiallyChecked?: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({
  label,
  isInitiallyChecked = false,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isInitiallyChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}
