import { DISCLAIMER_LINE } from '@content/disclaimer';
import { GUIDE_LIMIT_TEXTS, GUIDE_SECTIONS, REVIEW_NOTE } from '@content/recipes/guide';
import { NUTRIENT_SOURCE } from '@content/recipes/usdaNutrients';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { DetailCard } from '@/components/DetailCard';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';

export function AboutRecipesScreen(): ReactElement {
  return (
    <Screen header={<Header title="Before you cook" />}>
      <DetailCard icon={Leaf} title="In every recipe">
        <BulletList items={GUIDE_LIMIT_TEXTS} />
      </DetailCard>
      {GUIDE_SECTIONS.map(({ title, paragraphs }) => (
        <Card key={title} className="gap-2">
          <Text variant="heading" role="heading" className="text-lg">
            {title}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
      <Footnote>{`${REVIEW_NOTE} ${DISCLAIMER_LINE}`}</Footnote>
      <Footnote>{`Nutrition is estimated from the ingredients. Source: ${NUTRIENT_SOURCE}.`}</Footnote>
    </Screen>
  );
}
