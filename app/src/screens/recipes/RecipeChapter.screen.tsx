import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { ListScreen } from '@/components/layout/ListScreen';
import { Text } from '@/components/Text';
import { getChapter } from '@/domain/recipes/recipeQueries';

import { RecipeRow } from './components/RecipeRow';

export function RecipeChapterScreen({
  route,
}: StaticScreenProps<{ chapterId: string }>): ReactElement {
  const { title, introduction, recipes } = getChapter(route.params.chapterId);
  return (
    <ListScreen
      header={<Header title={title} />}
      items={recipes}
      renderRow={(recipe) => <RecipeRow recipe={recipe} />}
    >
      <Text className="px-1 text-muted">{introduction}</Text>
    </ListScreen>
  );
}
