import { CATEGORY_TEXTS, listCategoryArticles } from '@content/library';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { CATEGORY_IDS } from '@/domain/learn/article';
import { formatCount } from '@/domain/text/formatCount';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { CategoryIllustration } from './illustrations/Illustration';

export function CategoryGrid(): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-3">
      {CATEGORY_IDS.map((categoryId) => (
        <Pressable
          key={categoryId}
          className={cn(
            'grow rounded-3xl bg-surface p-2',
            isLargeText ? 'basis-full' : 'basis-2/5',
          )}
          onPress={() => navigation.navigate('LearnCategory', { categoryId })}
        >
          <CategoryIllustration categoryId={categoryId} className="h-24" />
          <View className="px-2 pt-2 pb-1.5">
            <Text variant="label">{CATEGORY_TEXTS[categoryId].title}</Text>
            <Text variant="caption">
              {formatCount(listCategoryArticles(categoryId).length, 'article')}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
