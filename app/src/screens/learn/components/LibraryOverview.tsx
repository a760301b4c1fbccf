import { FAQ_ITEMS } from '@content/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroButton, HeroCard, HeroIntroduction } from '@/components/HeroCard';
import { ListGroup } from '@/components/ListGroup';
import { Logo } from '@/components/Logo';
import { HouseAdCard } from '@/components/pro/HouseAdCard';
import { SectionHeading } from '@/components/SectionHeading';
import { WarningSignsRow } from '@/components/WarningSignsRow';

import { CategoryGrid } from './CategoryGrid';
import { IllustratedCard } from './IllustratedCard';
import { CookingPotDrawing, VoiceDrawing } from './illustrations/lifestyleDrawings';

export function LibraryOverview(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <HeroCard className="gap-4 p-5">
        <View className="absolute -top-5 -right-7 rotate-12 opacity-10">
          <Logo size={170} color="hero-accent" />
        </View>
        <HeroIntroduction title="Worried about a result?">
          One number is not a diagnosis. See what yours can mean, and what to ask.
        </HeroIntroduction>
        <HeroButton
          label="Start here"
          onPress={() => navigation.navigate('Article', { articleId: 'liver-blood-tests' })}
        />
      </HeroCard>
      <IllustratedCard
        drawing={VoiceDrawing}
        tone="blue"
        title="Common questions"
        description={`${FAQ_ITEMS.length} answers to read or hear`}
        onPress={() => navigation.navigate('Faq', {})}
      />
      <ListGroup>
        <WarningSignsRow />
      </ListGroup>
      <SectionHeading>Topics</SectionHeading>
      <CategoryGrid />
      <IllustratedCard
        drawing={CookingPotDrawing}
        tone="orange"
        title="Recipes"
        description="Liver-friendly meals"
        onPress={() => navigation.navigate('Recipes')}
      />
      <HouseAdCard />
    </>
  );
}
