import { ARTICLES_BY_ID, type ArticleId } from '@content/articles.generated';
import { ARTICLES, CATEGORY_TEXTS } from '@content/library';
import { SOURCES } from '@content/sources';
import type { StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { DetailCard } from '@/components/DetailCard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { CATEGORY_TONES } from '@/components/learn/categoryTones';
import { ListGroup } from '@/components/ListGroup';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { WarningSignsRow } from '@/components/WarningSignsRow';
import { getReadingMinutes, listRelatedArticles } from '@/domain/learn/article';

import { ArticleLinks } from './components/ArticleLinks';
import { HelpCard } from './components/HelpCard';
import { CategoryIllustration } from './components/illustrations/Illustration';
import { MarkdownBody } from './components/MarkdownBody';
import { SourcesSection } from './components/SourcesSection';
import { TopicLinks } from './components/TopicLinks';

export function ArticleScreen({
  route,
}: StaticScreenProps<{ articleId: ArticleId }>): ReactElement {
  const article = ARTICLES_BY_ID[route.params.articleId];
  const tone = CATEGORY_TONES[article.category];
  const citations = article.sources.map((id) => `${SOURCES[id].publisher}. ${SOURCES[id].topic}`);

  return (
    <Screen header={<Header title={CATEGORY_TEXTS[article.category].title} />}>
      <Card className="p-2">
        <CategoryIllustration categoryId={article.category} className="h-32" />
        <View className="gap-1 px-2 pb-2">
          <Text variant="heading" role="heading" className="text-2xl">
            {article.title}
          </Text>
          <Text className="text-muted">{article.summary}</Text>
          <View className="flex-row pt-1.5">
            <StatusChip icon={Clock} tone={tone} label={`${getReadingMinutes(article)} min read`} />
          </View>
        </View>
      </Card>
      <DetailCard icon={ListChecks} tone={tone} title="Key points">
        <BulletList items={article.keyPoints} />
      </DetailCard>
      <Card>
        <MarkdownBody markdown={article.bodyMarkdown} />
      </Card>
      <HelpCard help={article.help} />
      <ListGroup>
        <WarningSignsRow />
      </ListGroup>
      <ArticleLinks heading="Related articles" articles={listRelatedArticles(article, ARTICLES)} />
      <TopicLinks codes={article.codes} />
      <SourcesSection citations={citations} reviewedOn={article.reviewedOn} />
    </Screen>
  );
}
