import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { getUnit, type Quantity, type Unit } from '@/domain/units/quantity';
import { changeInputUnit, type QuantityInput } from '@/domain/units/quantityInput';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { ChoiceChips, type ChoiceOption } from './ChoiceChips';
import { Field } from './Field';
import { InputBox } from './InputBox';

const MAX_TEXT_LENGTH = 16;

interface QuantityFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** The path of a QuantityInput. */
  name: FieldPath<Input>;
  quantity: Quantity;
  label?: string;
  hint?: string;
  placeholder?: string;
  onUnitChange?(unitId: string): void;
}

export function listUnitOptions<UnitId extends string>(
  quantity: Quantity<UnitId>,
): ChoiceOption<UnitId>[] {
  return quantity.units.map(({ id, optionLabel, symbol }: Unit<UnitId>) => ({
    value: id,
    label: optionLabel ?? symbol,
  }));
}

/** A number field with its unit, and a unit selector if the quantity has several units. */
export function QuantityField<Input extends FieldValues, Output>({
  control,
  name,
  quantity,
  label = quantity.label,
  hint,
  placeholder,
  onUnitChange,
}: QuantityFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isSelectingUnit, setIsSelectingUnit] = useState(false);
  const isLargeText = useIsLargeText();
  const input: QuantityInput = value;
  const unit = getUnit(quantity, input.unitId);
  const lastSymbol = unit.minor?.symbol ?? unit.symbol;

  function selectUnit(unitId: string): void {
    setIsSelectingUnit(false);
    if (unitId === input.unitId) return;
    onChange(changeInputUnit(quantity, input, unitId));
    onUnitChange?.(unitId);
  }

  const unitControl =
    quantity.units.length === 1 ? (
      <Text className="text-muted">{lastSymbol}</Text>
    ) : (
      <Pressable
        aria-label={`${label} unit: ${unit.optionLabel ?? unit.symbol}`}
        aria-expanded={isSelectingUnit}
        className="-mr-3 min-h-11 min-w-11 flex-row items-center gap-1 pr-3 pl-2"
        onPress={() => setIsSelectingUnit(!isSelectingUnit)}
      >
        <Text variant="label" className="text-accent" maxFontSizeMultiplier={1.5}>
          {lastSymbol}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={16} />
      </Pressable>
    );
  const boxProps = {
    className: isLargeText ? '' : 'flex-1',
    inputMode: quantity.isInteger ? 'numeric' : 'decimal',
    isInvalid: fieldState.invalid,
    maxLength: MAX_TEXT_LENGTH,
  } as const;

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'}>
        <InputBox
          {...boxProps}
          ref={ref}
          aria-label={unit.minor ? `${label}, ${unit.symbol}` : label}
          placeholder={placeholder}
          value={input.text}
          trailing={unit.minor ? <Text className="text-muted">{unit.symbol}</Text> : unitControl}
          onChangeText={(text) => onChange({ ...input, text, prefilledValue: null })}
        />
        {unit.minor && (
          <InputBox
            {...boxProps}
            aria-label={`${label}, ${unit.minor.symbol}`}
            value={input.minorText}
            trailing={unitControl}
            onChangeText={(minorText) => onChange({ ...input, minorText, prefilledValue: null })}
          />
        )}
      </View>
      {isSelectingUnit && (
        <ChoiceChips
          accessibleLabel={`${label} unit`}
          options={listUnitOptions(quantity)}
          value={input.unitId}
          onChange={selectUnit}
        />
      )}
    </Field>
  );
}
