import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Account } from '@/domain/account/account';

export function AccountCard({ account }: { account: Account }): ReactElement {
  return (
    <ListGroup>
      <ListRow icon={Mail} title={account.email} description="Your sign-in address" />
      <ListRow
        icon={EyeOff}
        tone="violet"
        title={account.displayName}
        description="How the clinical team knows you"
      />
    </ListGroup>
  );
}
