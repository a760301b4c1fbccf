import type { ChatDependencies } from './chatDependencies';
import { createConnectionService, type ConnectionService } from './connection.service';
import { createConversationService, type ConversationService } from './conversation.service';
import { createHistoryService, type HistoryService } from './history.service';
import { createReplyCheckService, type ReplyCheckService } from './replyCheck.service';

export interface ChatServices {
  connection: ConnectionService;
  conversation: ConversationService;
  history: HistoryService;
  replyCheck: ReplyCheckService;
  /** Requires an open store. Returns the stop function. */
  start(): () => void;
}

export function createChatServices(dependencies: ChatDependencies): ChatServices {
  const history = createHistoryService(dependencies);
  const connection = createConnectionService(dependencies, history);
  const replyCheck = createReplyCheckService(dependencies, { connection, history });

  return {
    connection,
    conversation: createConversationService(dependencies),
    history,
    replyCheck,

    start() {
      const stopFunctions = [connection.retain(), replyCheck.start()];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
