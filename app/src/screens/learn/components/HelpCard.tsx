import { cn } from 'heroui-native/utils';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailCard } from '@/components/DetailCard';
import { Text } from '@/components/Text';
import { HELP_URGENCIES, type Article, type HelpUrgency } from '@/domain/learn/article';
import { TONE_CLASSES, type Tone } from '@/theme/colors';

const URGENCY_APPEARANCES: Record<HelpUrgency, { title: string; tone: Tone }> = {
  emergency: { title: 'Call your emergency number if:', tone: 'danger' },
  sameDay: { title: 'Get medical advice today if:', tone: 'warning' },
  routine: { title: 'Talk to your doctor if:', tone: 'blue' },
};

export function HelpCard({ help }: Pick<Article, 'help'>): ReactElement {
  return (
    <DetailCard icon={Stethoscope} title="When to get help">
      {HELP_URGENCIES.filter((urgency) => help[urgency]).map((urgency) => {
        const { title, tone } = URGENCY_APPEARANCES[urgency];
        return (
          <View key={urgency} className={cn('gap-1 rounded-2xl p-3', TONE_CLASSES[tone].tint)}>
            <Text variant="label" className={TONE_CLASSES[tone].text}>
              {title}
            </Text>
            <Text>{help[urgency]}</Text>
          </View>
        );
      })}
    </DetailCard>
  );
}
