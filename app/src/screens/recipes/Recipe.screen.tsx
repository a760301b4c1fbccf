import {
  ALLERGEN_ADVICE,
  CIRRHOSIS_ADVICE,
  NUTRITION_NOTE,
  REVIEW_NOTE,
} from '@content/recipes/guide';
import type { StaticScreenProps } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { useSharePdf } from '@/components/feedback/useSharePdf';
import { Footnote } from '@/components/Footnote';
import { IconButton } from '@/components/IconButton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { ProLockCard } from '@/components/pro/ProLockCard';
import { SectionHeading } from '@/components/SectionHeading';
import { calculateNutrition } from '@/domain/recipes/nutrition';
import type { Recipe } from '@/domain/recipes/recipe';
import { getRecipe, isRecipeLocked } from '@/domain/recipes/recipeQueries';
import { formatAllergens, listNutritionValues } from '@/domain/recipes/recipeText';
import { useIsPro } from '@/stores/useIsPro';
import { useServices } from '@/stores/useServices';

import { IngredientChecklist } from './components/IngredientChecklist';
import { MethodCard } from './components/MethodCard';
import { RecipeHeroCard } from './components/RecipeHeroCard';
import { ValueGrid } from './components/ValueGrid';

function RecipeDetails({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <>
      <SectionHeading>Ingredients</SectionHeading>
      <IngredientChecklist lines={recipe.ingredients} />
      <Notice tone="muted" title={formatAllergens(recipe)} body={ALLERGEN_ADVICE} />
      <SectionHeading>Method</SectionHeading>
      <MethodCard steps={recipe.steps} />
      <SectionHeading>In each serving</SectionHeading>
      <Card>
        <ValueGrid values={listNutritionValues(calculateNutrition([recipe]))} />
      </Card>
      <Footnote>{`${NUTRITION_NOTE} ${REVIEW_NOTE} ${CIRRHOSIS_ADVICE}`}</Footnote>
    </>
  );
}

function ShareRecipeButton({ recipe }: { recipe: Recipe }): ReactElement {
  const { recipes } = useServices();
  const { startSharing, isSharing } = useSharePdf(() => recipes.shareRecipe(recipe));
  return (
    <IconButton
      accessibleLabel="Share as a PDF"
      icon={Share}
      isDisabled={isSharing}
      onPress={startSharing}
    />
  );
}

export function RecipeScreen({ route }: StaticScreenProps<{ recipeId: string }>): ReactElement {
  const recipe = getRecipe(route.params.recipeId);
  const isPro = useIsPro();

  return (
    <Screen
      header={<Header title="Recipe" actions={isPro && <ShareRecipeButton recipe={recipe} />} />}
    >
      <RecipeHeroCard recipe={recipe} />
      {!isRecipeLocked(recipe, isPro) && <RecipeDetails recipe={recipe} />}
      {!isPro && (
        <ProLockCard
          title="Every recipe comes with Pro"
          body="Cook from them here, share one, or keep the whole guide as a PDF."
        />
      )}
    </Screen>
  );
}
