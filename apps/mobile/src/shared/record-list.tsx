import type { Page } from '@devotional/client';
import type { RecordOf, SyncRecord, TableName } from '@devotional/domain';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { column, space } from '../ui/theme';
import { useClient } from './data/client';

const PAGE_SIZE = 30;

interface RecordListProps<Table extends TableName> {
  table: Table;
  selection?: Omit<Page, 'after' | 'limit'>;
  renderRecord(record: RecordOf<Table>): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A table's records, newest first unless asked, read a page at a time. It goes in a `Screen` with `scroll={false}`. */
export function RecordList<Table extends TableName>(props: RecordListProps<Table>): ReactElement {
  const { table, selection, renderRecord, header, empty } = props;
  const { store } = useClient();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['list', table, selection],
    queryFn: ({ pageParam }) => store.list(table, { ...selection, after: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as SyncRecord | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1] as SyncRecord | undefined,
    // The old rows stay while a filter's load, unless they are another table's.
    placeholderData: (rows, query) => (query?.queryKey[1] === table ? rows : undefined),
    meta: { topics: [table] },
  });
  return (
    <FlashList
      data={data?.pages.flat()}
      keyExtractor={(record) => (record as SyncRecord).id}
      renderItem={({ item }) => (
        <View style={[column, { paddingBottom: space.md }]}>{renderRecord(item)}</View>
      )}
      ListHeaderComponent={<View style={[column, { paddingBottom: space.md }]}>{header}</View>}
      ListEmptyComponent={data && <View style={column}>{empty}</View>}
      onEndReached={() => void (hasNextPage && !isFetching && fetchNextPage())}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
