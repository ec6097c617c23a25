export { Conversation } from './conversation';
export { ConversationList } from './conversation-list';
