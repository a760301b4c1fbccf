import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { CsvAmbiguity, CsvCorrections } from '@/domain/csvImport/layout';
import { useServices } from '@/stores/useServices';

import { createQuestion } from '../questions';

interface AmbiguityQuestionProps {
  ambiguity: CsvAmbiguity;
  onCorrect(changes: CsvCorrections): void;
}

export function AmbiguityQuestion({ ambiguity, onCorrect }: AmbiguityQuestionProps): ReactElement {
  const { formatDate } = useServices().dateFormatter;
  const { answers, ...question } = createQuestion(ambiguity, formatDate);
  return (
    <>
      <EmptyState {...question} />
      {answers.length > 0 && (
        <ListGroup>
          {answers.map(({ changes, ...texts }, index) => (
            <ListRow key={index} {...texts} onPress={() => onCorrect(changes)} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
