import type { ReactElement } from 'react';

import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { ChatIntroduction } from './components/ChatIntroduction';
import { ConsentRequest } from './components/ConsentRequest';
import { Conversation } from './components/Conversation';

export function ChatScreen(): ReactElement {
  const account = useAccount();
  const { hasConsented } = useSnapshot(useServices().database.chatState);

  if (!account) return <ChatIntroduction />;
  if (!hasConsented) return <ConsentRequest account={account} />;
  return <Conversation key={account.id} account={account} />;
}
