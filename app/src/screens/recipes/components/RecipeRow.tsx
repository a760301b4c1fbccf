import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { Recipe } from '@/domain/recipes/recipe';
import { isRecipeLocked } from '@/domain/recipes/recipeQueries';
import { formatRecipeCaption } from '@/domain/recipes/recipeText';
import { useIsPro } from '@/stores/useIsPro';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { DishPicture } from './DishPicture';

interface RecipeRowProps {
  recipe: Recipe;
  /** A few words above the title. */
  label?: string;
}

/** Opens the recipe, or Pro if the recipe is locked. */
export function RecipeRow({ recipe, label }: RecipeRowProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isLocked = isRecipeLocked(recipe, useIsPro());
  const caption = formatRecipeCaption(recipe);

  function openRecipe(): void {
    if (isLocked) navigation.navigate('Pro');
    else navigation.navigate('Recipe', { recipeId: recipe.id });
  }

  return (
    <Pressable
      aria-label={[label, recipe.title, isLocked ? 'needs Pro' : caption]
        .filter(Boolean)
        .join(', ')}
      className="min-h-16 flex-row items-center gap-3 py-2.5"
      onPress={openRecipe}
    >
      {!isLargeText && <DishPicture picture={recipe.picture} size={60} />}
      <View className="flex-1">
        {label !== undefined && (
          <Text variant="caption" className="font-semibold text-accent">
            {label}
          </Text>
        )}
        <Text variant="label">{recipe.title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <Icon icon={isLocked ? Lock : ChevronRight} color="muted" size={isLocked ? 18 : 20} />
    </Pressable>
  );
}
