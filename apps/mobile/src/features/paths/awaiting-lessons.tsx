import { refreshPaths } from '@devotional/client';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useClient } from '../../shared/data/client';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/notice';
import { space } from '../../ui/theme';

/** Stands where lessons that aren't on the device would be, and fetches them. */
export function AwaitingLessons({ isPremium }: { isPremium: boolean }): ReactElement {
  const client = useClient();
  const { isFetching, refetch } = useQuery({
    queryKey: ['fetch-paths', isPremium],
    queryFn: () => refreshPaths(client, isPremium).then(() => null),
    throwOnError: false,
    gcTime: 0,
  });
  if (isFetching) return <ActivityIndicator aria-label="Loading lessons" style={{ padding: space.xxl }} />;
  return (
    <EmptyState
      icon={CloudOff}
      title="Lessons will appear when you're online"
      detail="After that, they work without a connection."
    >
      <Button kind="outlined" label="Try again" onPress={() => void refetch()} />
    </EmptyState>
  );
}
