import type { LibraryArticle } from '@content/library';
import type { ReactElement } from 'react';

import { ArticleRow } from '@/components/learn/ArticleRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';

export function ArticleLinks({
  heading,
  articles,
}: {
  heading: string;
  articles: readonly LibraryArticle[];
}): ReactElement | null {
  if (articles.length === 0) return null;
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <ListGroup>
        {articles.map(({ id }) => (
          <ArticleRow key={id} articleId={id} />
        ))}
      </ListGroup>
    </>
  );
}
