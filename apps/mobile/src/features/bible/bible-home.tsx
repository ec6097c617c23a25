import type { BookName } from '@devotional/scripture';
import Brain from 'lucide-react-native/icons/brain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useValue } from '../../shared/data/records';
import { PassageExcerpt } from '../../shared/passage/passage-excerpt';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { SearchField } from '../../shared/search-field';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { column, space } from '../../ui/theme';
import { BookList, ChapterPicker } from './book-picker';
import { PLACE_KEY, type Place } from './reading-state';
import { SearchResults } from './search-results';

const FIRST_PLACE: Place = { chapter: 'Mark 1', verse: 1 };

function Shelf(): ReactElement {
  const router = useRouter();
  const place = useValue<Place>(PLACE_KEY);
  const { chapter, verse } = place ?? FIRST_PLACE;
  const [book, setBook] = useState<BookName>();
  return (
    <>
      {place !== undefined && (
        <Card onPress={() => router.push('Passage', { reference: chapter, at: String(verse) })}>
          <Text preset="label">{place ? 'Continue reading' : 'A good place to begin'}</Text>
          <PassageExcerpt reference={`${chapter}:${verse}`} lines={2} />
          <Text preset="caption">{`${chapter}:${verse}`}</Text>
        </Card>
      )}
      <View>
        <Row icon={CalendarCheck} title="Reading plans" onPress={() => router.navigate('Plans')} />
        <Row icon={Brain} title="Memorise" onPress={() => router.navigate('Memorise')} />
      </View>
      <BookList onChoose={setBook} />
      {book && (
        <ChapterPicker
          book={book}
          onChoose={(reference) => router.push('Passage', { reference })}
          onClose={() => setBook(undefined)}
        />
      )}
    </>
  );
}

export function BibleHome(): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  return (
    <Screen kind="tab" title="Bible" scroll={false}>
      <View style={[column, { paddingVertical: space.xs }]}>
        <SearchField label="Search the Bible" value={typed} onChange={setTyped} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[column, { gap: space.md, paddingVertical: space.md }]}
      >
        {query.trim() === '' ? <Shelf /> : <SearchResults query={query} />}
      </ScrollView>
    </Screen>
  );
}
