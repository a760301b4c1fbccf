import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import { BackupHeroCard } from './BackupHeroCard';

export function BackupIntroduction(): ReactElement {
  return (
    <>
      <BackupHeroCard title="Keep your record safe" body="Even if your phone is lost or broken." />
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
