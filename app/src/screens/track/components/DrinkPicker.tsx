import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import {
  DRINK_PRESETS,
  DRINK_VOLUME,
  type Drink,
  type VolumeUnitId,
} from '@/domain/measurements/drinks';
import { getUnit } from '@/domain/units/quantity';

import { DrinkCard } from './DrinkCard';

interface DrinkPickerProps {
  volumeUnitId: VolumeUnitId;
  drinks: Drink[];
  onChange(drinks: Drink[]): void;
}

function isSameDrink(first: Drink, second: Drink): boolean {
  return first.volumeMl === second.volumeMl && first.strengthPercent === second.strengthPercent;
}

/** A row of common drinks, each with a count. */
export function DrinkPicker({ volumeUnitId, drinks, onChange }: DrinkPickerProps): ReactElement {
  function removeDrink(removedDrink: Drink): void {
    const removedIndex = drinks.findLastIndex((drink) => isSameDrink(drink, removedDrink));
    onChange(drinks.filter((_, index) => index !== removedIndex));
  }

  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5">
          {DRINK_PRESETS[volumeUnitId].map((preset) => (
            <DrinkCard
              key={preset.name}
              preset={preset}
              volumeUnit={getUnit(DRINK_VOLUME, volumeUnitId)}
              count={drinks.filter((drink) => isSameDrink(drink, preset)).length}
              onAdd={() => onChange([...drinks, preset])}
              onRemove={() => removeDrink(preset)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
