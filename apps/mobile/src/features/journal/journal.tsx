import type { RecordOf } from '@devotional/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useDateOf } from '../../shared/data/today';
import { formatDate } from '../../shared/dates';
import { PassageExcerpt } from '../../shared/passage/passage-excerpt';
import { RecordList } from '../../shared/record-list';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { SearchField } from '../../shared/search-field';
import { Card } from '../../ui/card';
import { ChoicePills } from '../../ui/choices';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { subjectOf, type Entry, type WrittenKind } from './entries';

type Kind = WrittenKind | 'highlight';

const KINDS: { value: Kind; label: string; whenEmpty: string }[] = [
  {
    value: 'note',
    label: 'Devotionals',
    whenEmpty: 'The notes that you write under a devotional gather here.',
  },
  { value: 'reflection', label: 'Lessons', whenEmpty: "Your answers to a lesson's questions gather here." },
  {
    value: 'verseNote',
    label: 'Verse notes',
    whenEmpty: 'Choose a verse in the Bible to write a note on it.',
  },
  { value: 'highlight', label: 'Highlights', whenEmpty: 'Choose a verse in the Bible to highlight it.' },
];

function EntryCard({ kind, entry }: { kind: WrittenKind; entry: Entry }): ReactElement {
  const router = useRouter();
  const dateOf = useDateOf();
  const { title, date } = subjectOf(kind, entry);
  return (
    <Card onPress={() => router.navigate('JournalEntry', { kind, id: entry.id })}>
      <Text preset="label">{date ? formatDate(date, 'full') : dateOf(entry.updatedAt)}</Text>
      <Text preset="name">{title}</Text>
      <Text colour="muted" numberOfLines={4}>
        {entry.text}
      </Text>
    </Card>
  );
}

function HighlightCard({ highlight }: { highlight: RecordOf<'highlight'> }): ReactElement {
  const router = useRouter();
  const dateOf = useDateOf();
  return (
    <Card onPress={() => router.push('Passage', { reference: highlight.id })}>
      <Inline spread wrap>
        <Text preset="label">{highlight.id}</Text>
        <Text preset="caption">{dateOf(highlight.updatedAt)}</Text>
      </Inline>
      <PassageExcerpt reference={highlight.id} preset="prose" />
    </Card>
  );
}

export function Journal(): ReactElement {
  const router = useRouter();
  const [kind, setKind] = useState<Kind>('note');
  const [typed, setTyped] = useState('');
  const matching = useDeferredValue(kind === 'highlight' ? '' : typed.trim());
  return (
    <Screen title="Journal" scroll={false}>
      <RecordList
        table={kind}
        selection={kind === 'highlight' ? {} : { matching }}
        header={
          <Stack>
            <Row
              icon={CalendarClock}
              title="Earlier devotionals"
              detail="Catch up on the last 60 days."
              onPress={() => router.navigate('CatchUp')}
            />
            <ChoicePills label="Show" hideLabel choices={KINDS} value={kind} onChange={setKind} />
            {kind !== 'highlight' && (
              <SearchField label="Search your journal" value={typed} onChange={setTyped} />
            )}
          </Stack>
        }
        renderRecord={(record) =>
          kind === 'highlight' ? (
            <HighlightCard highlight={record as RecordOf<'highlight'>} />
          ) : (
            <EntryCard kind={kind} entry={record as Entry} />
          )
        }
        empty={
          matching ? (
            <EmptyState
              title="Nothing with those words"
              detail="Try fewer words, or another kind of entry."
            />
          ) : (
            <EmptyState
              icon={NotebookPen}
              title="Nothing here yet"
              detail={KINDS.find(({ value }) => value === kind)?.whenEmpty}
            />
          )
        }
      />
    </Screen>
  );
}
