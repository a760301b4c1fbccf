import { ARTICLES_BY_ID, type ArticleId } from '@content/articles.generated';
import { StackActions, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { ListRow } from '../ListRow';
import { CATEGORY_TONES } from './categoryTones';

/** A row of a ListGroup that opens an article. */
export function ArticleRow({ articleId }: { articleId: ArticleId }): ReactElement {
  const navigation = useNavigation();
  const article = ARTICLES_BY_ID[articleId];
  return (
    <ListRow
      icon={BookOpen}
      tone={CATEGORY_TONES[article.category]}
      title={article.title}
      description={article.summary}
      // From another article, `navigate` would replace that screen's parameters.
      onPress={() => navigation.dispatch(StackActions.push('Article', { articleId }))}
    />
  );
}
