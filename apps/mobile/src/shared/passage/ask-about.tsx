import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Row } from '../../ui/row';
import { useRouter } from '../routes';

export function AskAbout({ reference }: { reference: string }): ReactElement {
  const router = useRouter();
  return (
    <Row
      icon={MessageCircle}
      title="Ask about this passage"
      onPress={() => router.push('Conversation', { about: reference })}
    />
  );
}
