import { ChatScreen } from './Chat.screen';

export const CHAT_ROUTES = { Chat: ChatScreen };
