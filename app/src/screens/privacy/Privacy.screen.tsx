import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { DetailCard } from '@/components/DetailCard';
import { Footnote } from '@/components/Footnote';
import { HeroCard, HeroIntroduction } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';

interface DataCategory extends Required<Omit<ComponentProps<typeof DetailCard>, 'children'>> {
  body: string;
  /** Who can read it, in a few words. */
  audience: string;
}

const PHONE_DATA: DataCategory = {
  icon: Smartphone,
  tone: 'accent',
  title: 'Your health record',
  body: 'Your habits, measurements, results and reminders are encrypted, with a key in your phone’s secure storage. Sorrel sends them nowhere unless you back up, export or share them.',
  audience: 'Only you can read it',
};

const SERVER_DATA: DataCategory[] = [
  {
    icon: CloudUpload,
    tone: 'blue',
    title: 'Your backup',
    body: 'If you turn it on, we keep one copy, locked with your passphrase. We see its size, its time and a random id for the phone that sent it.',
    audience: 'Only you can read it',
  },
  {
    icon: MessageCircle,
    tone: 'violet',
    title: 'Your messages',
    body: 'If you use chat, we store your messages encrypted, and we hold that key. Clinicians see a made-up name for you, and each time one opens your chat it is logged.',
    audience: 'The clinical team can read them',
  },
  {
    icon: AtSign,
    tone: 'orange',
    title: 'Your account',
    body: 'If you sign in, we use your email address to send the code. We keep a scrambled form of it that lets us recognise you, and the times you signed in.',
    audience: 'We don’t store your address',
  },
];

function DataCard({ body, audience, ...heading }: DataCategory): ReactElement {
  return (
    <DetailCard {...heading}>
      <Text className="text-muted">{body}</Text>
      <View className="items-start">
        <StatusChip tone={heading.tone} label={audience} />
      </View>
    </DetailCard>
  );
}

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title="Privacy" />}>
      <HeroCard className="p-5">
        <View className="size-14 items-center justify-center rounded-[20px] bg-hero-accent">
          <Icon icon={ShieldCheck} color="hero-end" size={30} />
        </View>
        <HeroIntroduction title="Your record is yours">
          It lives on your phone. Our server holds only what chat and backup need.
        </HeroIntroduction>
      </HeroCard>
      <SectionHeading>On this phone</SectionHeading>
      <DataCard {...PHONE_DATA} />
      <DetailCard icon={EyeOff} tone="success" title="No tracking">
        <Text className="text-muted">
          Sorrel has no analytics, crash reporting or advertising software. The only ads are our
          own, and they are built into the app.
        </Text>
      </DetailCard>
      <Footnote>
        An iPhone’s own backup, in iCloud or on a computer, also includes your record.
      </Footnote>
      <SectionHeading>On our server</SectionHeading>
      {SERVER_DATA.map((category) => (
        <DataCard key={category.title} {...category} />
      ))}
      <Footnote>
        We keep these until you delete them. Opening a Learn article asks our server for more on its
        topic, without your account.
      </Footnote>
      <SectionHeading>You’re in control</SectionHeading>
      <ListGroup>
        <ListRow
          icon={Download}
          title="Export your record"
          description="Free, in formats other apps can read"
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon={AtSign}
          tone="blue"
          title="Your account"
          description="Get a copy of what we hold, or close it"
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete all data"
          description="From this phone and our server"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListGroup>
    </Screen>
  );
}
