import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useMember } from '../../shared/data/member';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/notice';
import { Text } from '../../ui/text';

/** A newcomer gets the passage's context before it, and everyone else after. */
export function PassageContext({
  text,
  place,
}: {
  text?: string | null;
  place: 'before' | 'after';
}): ReactElement | null {
  const newcomer = useMember().profile?.level === 'new';
  if (!text || newcomer !== (place === 'before')) return null;
  return (
    <Card surface="wash">
      <Text preset="label">{newcomer ? 'Before you read' : 'The setting'}</Text>
      <Text>{text}</Text>
    </Card>
  );
}

export function MissingReading(): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      title="This reading isn't on this device"
      detail="The readings of the last 60 days appear when you're online."
    />
  );
}
