import { REVIEW_NOTE, SAMPLE_RECIPE_ID } from '@content/recipes/guide';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { IconButton } from '@/components/IconButton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { getRecipe } from '@/domain/recipes/recipeQueries';
import { useIsPro } from '@/stores/useIsPro';

import { ChapterGrid } from './components/ChapterGrid';
import { GuideHeroCard } from './components/GuideHeroCard';
import { RecipeRow } from './components/RecipeRow';

export function RecipesScreen(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const searchButton = (
    <IconButton
      icon={Search}
      accessibleLabel="Search recipes"
      onPress={() => navigation.navigate('RecipeSearch')}
    />
  );

  return (
    <Screen header={<Header title="Recipes" actions={searchButton} />}>
      <GuideHeroCard />
      {!isPro && (
        <ListGroup>
          <RecipeRow recipe={getRecipe(SAMPLE_RECIPE_ID)} label="Free sample" />
        </ListGroup>
      )}
      <SectionHeading>Chapters</SectionHeading>
      <ChapterGrid />
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          tone="orange"
          title="A week of meals"
          description="A plan for each day"
          onPress={() => navigation.navigate('MealPlan')}
        />
        <ListRow
          icon={BookOpen}
          tone="blue"
          title="Before you cook"
          description="Salt, cirrhosis and food safety"
          onPress={() => navigation.navigate('AboutRecipes')}
        />
      </ListGroup>
      <Footnote>{REVIEW_NOTE}</Footnote>
    </Screen>
  );
}
