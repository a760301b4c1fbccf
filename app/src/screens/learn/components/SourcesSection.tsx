import { DISCLAIMER_LINE } from '@content/disclaimer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/Footnote';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import { useServices } from '@/stores/useServices';

interface SourcesSectionProps {
  citations: string[];
  reviewedOn: LocalDate | null;
}

export function SourcesSection({ citations, reviewedOn }: SourcesSectionProps): ReactElement {
  const { dateFormatter } = useServices();
  return (
    <>
      <SectionHeading>Sources</SectionHeading>
      <View className="gap-2 px-1">
        {citations.map((citation) => (
          <Text key={citation} variant="caption" selectable>
            {citation}
          </Text>
        ))}
        {reviewedOn !== null && (
          <Text variant="caption" className="font-medium text-foreground">
            Reviewed by a clinician on {dateFormatter.formatDate(reviewedOn)}
          </Text>
        )}
      </View>
      <Footnote>{DISCLAIMER_LINE}</Footnote>
    </>
  );
}
