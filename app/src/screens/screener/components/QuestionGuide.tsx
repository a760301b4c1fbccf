import Ruler from 'lucide-react-native/icons/ruler';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { DetailCard } from '@/components/DetailCard';
import type { Question } from '@/domain/screener/questionnaire';

import { WaistIllustration } from './WaistIllustration';

export function QuestionGuide({
  question: { id, guide },
}: {
  question: Question;
}): ReactElement | null {
  if (!guide) return null;
  return id === 'waistCm' ? (
    <DetailCard icon={Ruler} title={guide.title}>
      <WaistIllustration />
      <BulletList items={guide.items} isOrdered />
    </DetailCard>
  ) : (
    <DetailCard icon={Wine} tone="violet" title={guide.title}>
      <BulletList items={guide.items} />
    </DetailCard>
  );
}
