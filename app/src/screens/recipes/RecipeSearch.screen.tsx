import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { HeaderSurface } from '@/components/layout/Header';
import { ListScreen } from '@/components/layout/ListScreen';
import { SearchField } from '@/components/learn/SearchField';
import { Text } from '@/components/Text';
import { searchRecipes } from '@/domain/recipes/recipeQueries';
import { formatCount } from '@/domain/text/formatCount';

import { RecipeRow } from './components/RecipeRow';

export function RecipeSearchScreen(): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const recipes = useMemo(() => searchRecipes(deferredQuery), [deferredQuery]);

  return (
    <View className="flex-1 bg-background">
      <HeaderSurface>
        <IconButton icon={ChevronLeft} accessibleLabel="Back" onPress={() => navigation.goBack()} />
        <SearchField
          accessibleLabel="Search recipes"
          placeholder="Dish or ingredient"
          autoFocus
          className="flex-1"
          query={query}
          onChange={setQuery}
        />
      </HeaderSurface>
      <ListScreen
        // A new list starts at the top, where the best matches are.
        key={deferredQuery}
        header={null}
        items={recipes}
        renderRow={(recipe) => <RecipeRow recipe={recipe} />}
      >
        {recipes.length > 0 ? (
          <Text variant="caption" aria-live="polite" className="px-1">
            {formatCount(recipes.length, 'recipe')}
          </Text>
        ) : (
          <EmptyState
            icon={SearchX}
            title="No recipes found"
            body="Try one word, such as lentils, Greek or vegan."
          >
            <Button label="Show all recipes" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        )}
      </ListScreen>
    </View>
  );
}
