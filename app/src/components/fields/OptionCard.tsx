import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

const INDICATOR_ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionCardProps {
  role?: keyof typeof INDICATOR_ICONS;
  title: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

/** A full-width radio button or checkbox. */
export function OptionCard({
  role = 'radio',
  title,
  description,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const { selected, unselected } = INDICATOR_ICONS[role];
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      className={cn(
        'min-h-16 flex-row items-center gap-3 rounded-3xl border-2 bg-surface px-4 py-3',
        isSelected ? 'border-accent' : 'border-surface',
      )}
      onPress={() => onPress()}
    >
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      <Icon
        icon={isSelected ? selected : unselected}
        color={isSelected ? 'accent' : 'border'}
        size={24}
      />
    </Pressable>
  );
}
