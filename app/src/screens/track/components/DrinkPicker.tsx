import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import {
  DRINK_PRESETS,
  DRINK_VOLUME,
  type Drink,
  type VolumeUnitId,
} from '@/domain/measurements/drinks';
import { roundToDecimals } from '@/domain/numbers/precision';
import { getUnit } from '@/domain/units/quantity';
import { useIsLargeText } from '@/theme/useIsLargeText';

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
  const isLargeText = useIsLargeText();
  const unit = getUnit(DRINK_VOLUME, volumeUnitId);

  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5">
          {DRINK_PRESETS[volumeUnitId].map(({ name, ...drink }) => {
            const count = drinks.filter((other) => isSameDrink(other, drink)).length;
            const lastIndex = drinks.findLastIndex((other) => isSameDrink(other, drink));
            return (
              <View
                key={name}
                className={`gap-2 rounded-3xl border-2 p-2.5 ${isLargeText ? 'w-60' : 'w-37'} ${count > 0 ? 'border-accent' : 'border-separator'}`}
              >
                <View className="grow px-1">
                  <Text variant="caption" className="font-semibold text-foreground">
                    {name}
                  </Text>
                  <Text variant="footnote">
                    {roundToDecimals(drink.volumeMl / unit.factor, unit.decimalCount)} {unit.symbol}{' '}
                    · {drink.strengthPercent}%
                  </Text>
                </View>
                <View className="flex-row items-center justify-between">
                  <IconButton
                    icon={Minus}
                    accessibleLabel={`Remove ${name}`}
                    isDisabled={count === 0}
                    onPress={() => onChange(drinks.filter((_, index) => index !== lastIndex))}
                  />
                  <Text variant="heading">{count}</Text>
                  <IconButton
                    icon={Plus}
                    accessibleLabel={`Add ${name}`}
                    onPress={() => onChange([...drinks, drink])}
                  />
                </View>
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
