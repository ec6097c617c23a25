import type { RecordOf } from '@devotional/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStored } from '../../shared/data/queries';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { column, space } from '../../ui/theme';
import { Reply } from './reply';

const PAGE = 30;

export function Question({ text }: { text: string }): ReactElement {
  return (
    <Card surface="wash" style={{ alignSelf: 'flex-end', maxWidth: '88%', paddingVertical: space.md }}>
      <Text selectable>{text}</Text>
    </Card>
  );
}

interface ThreadProps {
  conversationId: string;
  empty: ReactElement;
  /** A question that has no reply yet. */
  pending: ReactElement | null;
}

export function Thread({ conversationId, empty, pending }: ThreadProps): ReactElement {
  const list = useRef<FlashListRef<RecordOf<'message'>>>(null);
  const [limit, setLimit] = useState(PAGE);
  const messages = useStored({
    key: ['messages', conversationId, limit],
    topics: ['message'],
    read: async ({ store }) => (await store.list('message', { group: conversationId, limit })).reverse(),
    keepPrevious: true,
  });
  const waiting = pending !== null;
  const latest = messages?.at(-1)?.id;
  // A new reply is read from its question down, not from its end.
  useEffect(() => {
    const timer = setTimeout(() => {
      const count = list.current?.props.data?.length ?? 0;
      if (waiting) list.current?.scrollToEnd();
      else if (count > 1) void list.current?.scrollToIndex({ index: count - 2 });
    }, 120);
    return () => clearTimeout(timer);
  }, [latest, waiting]);

  const inColumn = (child: ReactElement): ReactElement => (
    <View style={[column, { paddingVertical: space.sm }]}>{child}</View>
  );
  return (
    <FlashList
      ref={list}
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      renderItem={({ item }) =>
        inColumn(
          item.role === 'user' ? <Question text={item.text} /> : <Reply key={item.id} message={item} />,
        )
      }
      ListHeaderComponent={
        messages?.length === limit ? (
          <Button kind="plain" label="Earlier messages" onPress={() => setLimit(limit + PAGE)} />
        ) : null
      }
      ListEmptyComponent={messages && !waiting ? inColumn(empty) : null}
      ListFooterComponent={pending && inColumn(pending)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}
