import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { DetailCard } from '@/components/DetailCard';
import { Separator } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import type { Questionnaire } from '@/domain/screener/questionnaire';

export function HepatitisTestingCard({
  title,
  introduction,
  lists,
  source,
}: Questionnaire['hepatitisTesting']): ReactElement {
  return (
    <DetailCard icon={TestTube} tone="violet" title={title}>
      <Text>{introduction}</Text>
      {lists.map((list) => (
        <View key={list.title} className="gap-2">
          <Separator />
          <Text variant="label" role="heading" className="pt-1">
            {list.title}
          </Text>
          <BulletList items={list.items} />
        </View>
      ))}
      <Text variant="footnote">Source: {source}</Text>
    </DetailCard>
  );
}
