import { chapterOf } from '@devotional/client';
import { books, chaptersInBook, type BookName, type Testament } from '@devotional/scripture';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Inline, Stack } from '../../ui/stack';
import { Text, useSystemTextScale } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useBookNotes } from './reading-state';

const TESTAMENT_NAMES: Record<Testament, string> = { old: 'Old Testament', new: 'New Testament' };

export function BookList({ onChoose }: { onChoose(book: BookName): void }): ReactElement {
  const width = useSystemTextScale() > 1.3 ? '100%' : '50%';
  return (
    <Stack gap="lg">
      {(['old', 'new'] as const).map((testament) => (
        <View key={testament}>
          <Text preset="label" role="heading" aria-level={2}>
            {TESTAMENT_NAMES[testament]}
          </Text>
          <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
            {books
              .filter((book) => book.testament === testament)
              .map(({ name }) => (
                <Touchable key={name} onPress={() => onChoose(name)} style={{ width }}>
                  <Text preset="name">{name}</Text>
                </Touchable>
              ))}
          </View>
        </View>
      ))}
    </Stack>
  );
}

function Chapters({ book, onChoose }: { book: BookName; onChoose(chapter: string): void }): ReactElement {
  const theme = useTheme();
  const introduction = useBookNotes(book)?.introduction;
  return (
    <>
      <Inline wrap>
        {Array.from({ length: chaptersInBook(book) }, (_, index) => (
          <Touchable
            key={index}
            aria-label={`Chapter ${index + 1}`}
            onPress={() => onChoose(chapterOf({ book, chapter: index + 1 }))}
            style={{
              minWidth: 51,
              alignItems: 'center',
              borderRadius: space.md,
              backgroundColor: theme.wash,
            }}
          >
            <Text preset="strong">{index + 1}</Text>
          </Touchable>
        ))}
      </Inline>
      <Text preset="label">{`About ${book}`}</Text>
      <Text>{introduction}</Text>
    </>
  );
}

interface ChapterPickerProps {
  book: BookName;
  onChoose(chapter: string): void;
  onClose(): void;
}

export function ChapterPicker({ book: first, onChoose, onClose }: ChapterPickerProps): ReactElement {
  const [book, setBook] = useState<BookName | null>(first);
  const choose = (chapter: string): void => {
    onClose();
    onChoose(chapter);
  };
  return (
    <Sheet title={book ?? 'Books'} onClose={onClose}>
      {book ? (
        <>
          <Button
            kind="plain"
            label="All books"
            onPress={() => setBook(null)}
            style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
          />
          <Chapters book={book} onChoose={choose} />
        </>
      ) : (
        <BookList onChoose={setBook} />
      )}
    </Sheet>
  );
}
