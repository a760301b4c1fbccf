import { CATEGORY_TEXTS, FAQ_GROUPS, listCategoryArticles } from '@content/library';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { CategoryId } from '@/domain/learn/article';

import { ArticleLinks } from './components/ArticleLinks';
import { CategoryIllustration } from './components/illustrations/Illustration';
import { QuestionLinks } from './components/QuestionLinks';

export function LearnCategoryScreen({
  route,
}: StaticScreenProps<{ categoryId: CategoryId }>): ReactElement {
  const { categoryId } = route.params;
  const { title, introduction } = CATEGORY_TEXTS[categoryId];
  return (
    <Screen header={<Header title={title} />}>
      <Card className="p-2">
        <CategoryIllustration categoryId={categoryId} className="h-32" />
        <Text className="px-2 pb-2">{introduction}</Text>
      </Card>
      <ArticleLinks heading="Articles" articles={listCategoryArticles(categoryId)} />
      <QuestionLinks items={FAQ_GROUPS[categoryId].items} />
    </Screen>
  );
}
