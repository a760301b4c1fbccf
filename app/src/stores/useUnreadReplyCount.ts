import { isReply } from '@/domain/chat/message';

import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

export function useUnreadReplyCount(): number {
  const { database } = useServices();
  const { readSequence } = useSnapshot(database.chatState);
  return useSnapshot(database.chatMessages).listAfter(readSequence).filter(isReply).length;
}
