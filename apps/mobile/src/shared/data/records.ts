import type { RecordOf, TableName } from '@devotional/domain';
import { useStored } from './queries';

/** Undefined while loading; null if there is none. */
export function useRecord<Table extends TableName>(
  table: Table,
  id: string,
): RecordOf<Table> | null | undefined {
  return useStored({
    key: ['record', table, id],
    topics: [table],
    read: ({ store }) => store.get(table, id),
  });
}

/** A value kept on this device only. Undefined while loading; null if there is none. */
export function useValue<Value>(key: string): Value | null | undefined {
  return useStored({ key: ['value', key], topics: [key], read: ({ store }) => store.value<Value>(key) });
}
