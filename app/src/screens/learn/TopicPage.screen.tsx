import type { StaticScreenProps } from '@react-navigation/native';
import type { TopicPage } from '@sorrel/api-client';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup, Separator } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { WarningSignsRow } from '@/components/WarningSignsRow';

import { MarkdownBody } from './components/MarkdownBody';
import { SourcesSection } from './components/SourcesSection';

export function TopicPageScreen({ route }: StaticScreenProps<{ page: TopicPage }>): ReactElement {
  const { title, summary, bodyMarkdown, sources, reviewedOn } = route.params.page;
  return (
    <Screen header={<Header title="More on this topic" />}>
      <Card>
        <View className="gap-1">
          <Text variant="heading" role="heading" className="text-2xl">
            {title}
          </Text>
          <Text className="text-muted">{summary}</Text>
        </View>
        <Separator />
        <MarkdownBody markdown={bodyMarkdown} />
      </Card>
      <ListGroup>
        <WarningSignsRow />
      </ListGroup>
      <SourcesSection citations={sources.map((source) => source.title)} reviewedOn={reviewedOn} />
    </Screen>
  );
}
