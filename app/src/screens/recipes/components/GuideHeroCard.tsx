import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSharePdf } from '@/components/feedback/useSharePdf';
import { HeroButton, HeroCard, HeroIntroduction } from '@/components/HeroCard';
import { getRecipe, listRecipes } from '@/domain/recipes/recipeQueries';
import { useIsPro } from '@/stores/useIsPro';
import { useServices } from '@/stores/useServices';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { DishPicture } from './DishPicture';

const HERO_RECIPE_ID = 'banana-and-oat-pancakes';

function ShareGuideButton(): ReactElement {
  const { recipes } = useServices();
  const { startSharing, isSharing } = useSharePdf(recipes.shareGuide);
  return (
    <HeroButton
      label={isSharing ? 'Opening…' : 'Save or share the PDF'}
      onPress={() => {
        if (!isSharing) startSharing();
      }}
    />
  );
}

export function GuideHeroCard(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isLargeText = useIsLargeText();

  return (
    <HeroCard className="gap-4 p-5">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <HeroIntroduction title={`${listRecipes().length} recipes`}>
            {isPro
              ? 'Everyday liver-friendly meals, to browse here or keep as a PDF.'
              : 'Everyday liver-friendly meals. Pro opens them all, and the PDF.'}
          </HeroIntroduction>
        </View>
        {!isLargeText && (
          <View className="-mt-2 -mr-14">
            <DishPicture picture={getRecipe(HERO_RECIPE_ID).picture} size={132} />
          </View>
        )}
      </View>
      {isPro ? (
        <ShareGuideButton />
      ) : (
        <HeroButton label="See Sorrel Pro" onPress={() => navigation.navigate('Pro')} />
      )}
    </HeroCard>
  );
}
