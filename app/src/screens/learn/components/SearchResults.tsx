import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { WarningSignsButton } from '@/components/WarningSignsButton';
import { mentionsWarningSign } from '@/domain/chat/warningSigns';
import { useServices } from '@/stores/useServices';

import { ArticleLinks } from './ArticleLinks';
import { QuestionLinks } from './QuestionLinks';

export function SearchResults({ query }: { query: string }): ReactElement {
  const navigation = useNavigation();
  const { learn } = useServices();
  const { articles, faqItems } = useMemo(() => learn.searchLibrary(query), [learn, query]);
  const isUrgent = mentionsWarningSign(query);

  return (
    <>
      {isUrgent && (
        <Notice
          tone="danger"
          title="This may need help now"
          body="If it is happening to you or someone with you, check the warning signs first."
        >
          <WarningSignsButton variant="danger" />
        </Notice>
      )}
      <ArticleLinks heading="Articles" articles={articles} />
      <QuestionLinks items={faqItems} />
      {!isUrgent && articles.length + faqItems.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          body="Try one word, such as ALT, coffee or scan."
        >
          <Button
            label="See common questions"
            variant="secondary"
            onPress={() => navigation.navigate('Faq', {})}
          />
        </EmptyState>
      )}
    </>
  );
}
