import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

import { BackupIllustration } from './BackupIllustration';

export function IllustratedCard({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <HeroCard className="gap-2 p-0">
      <View className="gap-1 px-5 pt-5">
        <Text variant="title" role="heading" className="text-hero-foreground">
          {title}
        </Text>
        <Text className="text-hero-muted">{body}</Text>
      </View>
      <BackupIllustration />
    </HeroCard>
  );
}

export function BackupIntroduction(): ReactElement {
  return (
    <>
      <IllustratedCard title="Keep your record safe" body="Even if your phone is lost or broken." />
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title="Only you can read it"
          description="Locked with your own passphrase"
        />
        <ListRow
          icon={RefreshCw}
          tone="blue"
          title="Backs up by itself"
          description="Whenever you open Sorrel"
        />
        <ListRow
          icon={Smartphone}
          tone="violet"
          title="On all your phones"
          description="A change on one reaches the others"
        />
      </ListGroup>
    </>
  );
}
