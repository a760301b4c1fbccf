import { cn } from 'heroui-native/utils';
import Beer from 'lucide-react-native/icons/beer';
import Martini from 'lucide-react-native/icons/martini';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { DrinkPreset } from '@/domain/measurements/drinks';
import { roundToDecimals } from '@/domain/numbers/precision';
import type { Unit } from '@/domain/units/quantity';
import { useIsLargeText } from '@/theme/useIsLargeText';

const CATEGORY_ICONS = { beer: Beer, wine: Wine, spirits: Martini };

interface DrinkCardProps {
  preset: DrinkPreset;
  volumeUnit: Unit;
  count: number;
  onAdd(): void;
  onRemove(): void;
}

export function DrinkCard({
  preset,
  volumeUnit,
  count,
  onAdd,
  onRemove,
}: DrinkCardProps): ReactElement {
  const { name, category, volumeMl, strengthPercent } = preset;
  const volume = roundToDecimals(volumeMl / volumeUnit.factor, volumeUnit.decimalCount);

  return (
    <View
      className={cn(
        'gap-2 rounded-3xl border-2 p-2',
        useIsLargeText() ? 'w-60' : 'w-33',
        count > 0 ? 'border-accent' : 'border-separator',
      )}
    >
      <View className="grow gap-1 px-1 pt-1">
        <View className="flex-row items-center gap-1">
          <Icon icon={CATEGORY_ICONS[category]} color="violet" size={18} />
          <Text variant="footnote" className="shrink">
            {volume} {volumeUnit.symbol} · {strengthPercent}%
          </Text>
        </View>
        <Text variant="caption" className="font-semibold text-foreground">
          {name}
        </Text>
      </View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={Minus}
          accessibleLabel={`Remove ${name}`}
          isDisabled={count === 0}
          onPress={onRemove}
        />
        <Text variant="heading">{count}</Text>
        <IconButton icon={Plus} accessibleLabel={`Add ${name}`} onPress={onAdd} />
      </View>
    </View>
  );
}
