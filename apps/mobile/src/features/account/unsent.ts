import { readUnsent, type Unsent } from '@devotional/client';
import { useStored } from '../../shared/data/queries';

export function useUnsent(): Unsent | undefined {
  return useStored({ key: ['unsent'], topics: ['outbox'], read: ({ store }) => readUnsent(store) });
}

export function counted(count: number, one: string, many: string): string[] {
  return count === 0 ? [] : [`${count.toLocaleString('en-US')} ${count === 1 ? one : many}`];
}

export function describeSync({ waiting, rejected }: Unsent): string {
  const parts = [
    ...counted(waiting, 'entry waiting', 'entries waiting'),
    ...counted(rejected.length, 'entry rejected', 'entries rejected'),
  ];
  return parts.join(', ') || 'Nothing waiting';
}
