import { WARNING_SIGNS, type WarningSignsSection } from '@content/warningSigns';
import type { StaticScreenProps } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { DetailCard } from '@/components/DetailCard';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { TONE_CLASSES, type Tone } from '@/theme/colors';

const SECTION_APPEARANCES: Record<WarningSignsSection['id'], { icon: LucideIcon; tone: Tone }> = {
  emergency: { icon: Siren, tone: 'danger' },
  sameDay: { icon: Phone, tone: 'warning' },
  bloodPressure: { icon: HeartPulse, tone: 'pink' },
  lowGlucose: { icon: Droplet, tone: 'blue' },
  alcoholWithdrawal: { icon: Wine, tone: 'violet' },
};

interface WarningSignsPageProps {
  /** The section to show first, for a link about one topic. */
  leadingSectionId?: WarningSignsSection['id'];
  /** Lets the page render outside a navigator, as on the lock screen. */
  onBack?(): void;
}

export function WarningSignsPage({
  leadingSectionId,
  onBack,
}: WarningSignsPageProps): ReactElement {
  const { introduction, sections, closingNote, sources } = WARNING_SIGNS;
  const orderedSections = [
    ...sections.filter(({ id }) => id === leadingSectionId),
    ...sections.filter(({ id }) => id !== leadingSectionId),
  ];
  return (
    <Screen header={<Header title="Warning signs" onBack={onBack} />}>
      <Text className="px-1 text-muted">{introduction}</Text>
      {orderedSections.map((section) => {
        const { icon, tone } = SECTION_APPEARANCES[section.id];
        return (
          <DetailCard key={section.id} icon={icon} tone={tone} title={section.title}>
            <Text>{section.introduction}</Text>
            <BulletList items={section.items} isOrdered={section.isOrdered} />
            <View className={`rounded-2xl p-3 ${TONE_CLASSES[tone].tint}`}>
              <Text className="font-medium">{section.keyAdvice}</Text>
            </View>
          </DetailCard>
        );
      })}
      <Footnote>{closingNote}</Footnote>
      <Text variant="footnote" className="px-1.5">
        Sources: {sources.map(({ publisher, topic }) => `${publisher}, ${topic}`).join('; ')}.
      </Text>
    </Screen>
  );
}

export function WarningSignsScreen({
  route,
}: StaticScreenProps<Pick<WarningSignsPageProps, 'leadingSectionId'> | undefined>): ReactElement {
  return <WarningSignsPage {...route.params} />;
}
