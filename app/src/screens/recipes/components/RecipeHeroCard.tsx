import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Separator } from '@/components/ListGroup';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { Recipe } from '@/domain/recipes/recipe';
import { getChapterOfRecipe } from '@/domain/recipes/recipeQueries';
import { listRecipeFacts, listRecipeTags } from '@/domain/recipes/recipeText';
import { TONE_CLASSES } from '@/theme/colors';

import { DishPicture } from './DishPicture';
import { ValueGrid } from './ValueGrid';

export function RecipeHeroCard({ recipe }: { recipe: Recipe }): ReactElement {
  const { tone } = getChapterOfRecipe(recipe);
  return (
    <Card className="gap-0 p-0">
      <View className={cn('items-center py-4', TONE_CLASSES[tone].tint)}>
        <DishPicture picture={recipe.picture} size={188} />
      </View>
      <View className="gap-3 p-4">
        <View className="gap-1">
          <Text variant="heading" role="heading" className="text-2xl">
            {recipe.title}
          </Text>
          <Text className="text-muted">{recipe.summary}</Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {listRecipeTags(recipe).map((tag) => (
            <StatusChip key={tag} label={tag} tone={tone} />
          ))}
        </View>
        <Separator />
        <ValueGrid values={listRecipeFacts(recipe)} />
      </View>
    </Card>
  );
}
