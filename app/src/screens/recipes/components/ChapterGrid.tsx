import { CHAPTERS } from '@content/recipes/chapters';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { Chapter } from '@/domain/recipes/recipe';
import { getRecipe } from '@/domain/recipes/recipeQueries';
import { formatCount } from '@/domain/text/formatCount';
import { TONE_CLASSES } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { DishPicture } from './DishPicture';

function ChapterTile({ chapter, onPress }: { chapter: Chapter; onPress(): void }): ReactElement {
  return (
    <Pressable className="grow basis-[28%]" onPress={() => onPress()}>
      <Card className="grow gap-0 p-0">
        <View className={cn('items-center py-2.5', TONE_CLASSES[chapter.tone].tint)}>
          <DishPicture picture={getRecipe(chapter.coverRecipeId).picture} size={70} />
        </View>
        <View className="px-1 pt-2 pb-2.5">
          <Text variant="caption" className="text-center font-semibold text-foreground">
            {chapter.title}
          </Text>
          <Text variant="caption" className="text-center">
            {formatCount(chapter.recipes.length, 'recipe')}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}

/** Three tiles to a row, or a plain list at a large text size. */
export function ChapterGrid(): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  function openChapter({ id }: Chapter): void {
    navigation.navigate('RecipeChapter', { chapterId: id });
  }

  if (isLargeText) {
    return (
      <ListGroup>
        {CHAPTERS.map((chapter) => (
          <ListRow
            key={chapter.id}
            title={chapter.title}
            description={formatCount(chapter.recipes.length, 'recipe')}
            onPress={() => openChapter(chapter)}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {CHAPTERS.map((chapter) => (
        <ChapterTile key={chapter.id} chapter={chapter} onPress={() => openChapter(chapter)} />
      ))}
    </View>
  );
}
