import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { IngredientLine } from '@/domain/recipes/recipe';
import { formatIngredientLine } from '@/domain/recipes/recipeText';
import { useIsLargeText } from '@/theme/useIsLargeText';

function IngredientRow({ line }: { line: IngredientLine }): ReactElement {
  const [isChecked, setIsChecked] = useState(false);
  const isLargeText = useIsLargeText();
  const { amount, name, note } = formatIngredientLine(line);
  const amountText = (
    <Text variant="label" className={cn(isChecked && 'text-muted')}>
      {amount}
    </Text>
  );

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      className="min-h-13 flex-row items-center gap-3 py-2"
      onPress={() => setIsChecked(!isChecked)}
    >
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        color={isChecked ? 'accent' : 'muted'}
        size={22}
      />
      <View className="flex-1">
        <Text className={cn(isChecked && 'text-muted line-through')}>{name}</Text>
        {note !== undefined && <Text variant="caption">{note}</Text>}
        {isLargeText && amountText}
      </View>
      {!isLargeText && amountText}
    </Pressable>
  );
}

/** The checked state is discarded when the screen unmounts. */
export function IngredientChecklist({ lines }: { lines: IngredientLine[] }): ReactElement {
  return (
    <ListGroup>
      {lines.map((line) => (
        <IngredientRow key={line[0]} line={line} />
      ))}
    </ListGroup>
  );
}
