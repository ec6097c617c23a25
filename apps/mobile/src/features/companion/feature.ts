import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const companion: Feature = {
  tab: {
    name: 'Companion',
    path: 'companion',
    icon: MessageCircle,
    component: onDemand(async () => (await load()).ConversationList),
  },
  screens: {
    Conversation: {
      path: 'companion/thread/:id?',
      title: 'Companion',
      component: onDemand(async () => (await load()).Conversation),
    },
  },
};
