import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import type { FaqItem } from '@/domain/learn/faq';

export function QuestionLinks({ items }: { items: readonly FaqItem[] }): ReactElement | null {
  const navigation = useNavigation();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading>Questions</SectionHeading>
      <ListGroup>
        {items.map(({ id, question }) => (
          <ListRow
            key={id}
            title={question}
            onPress={() => navigation.navigate('Faq', { faqId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
