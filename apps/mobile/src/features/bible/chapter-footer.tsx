import { chapterOf } from '@devotional/client';
import type { ChapterNotes } from '@devotional/content';
import { books, type Reference } from '@devotional/scripture';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';

const CHAPTERS = books.flatMap(({ name, chapters }) =>
  chapters.map((_, index) => ({ book: name, chapter: index + 1 })),
);

interface ChapterFooterProps {
  reference: Reference;
  notes?: ChapterNotes;
  introduction?: string;
  onTurn(chapter: string): void;
}

export function ChapterFooter({ reference, notes, introduction, onTurn }: ChapterFooterProps): ReactElement {
  const [explaining, setExplaining] = useState(false);
  const index = CHAPTERS.findIndex(
    ({ book, chapter }) => book === reference.book && chapter === reference.chapter,
  );
  const [previous, next] = [CHAPTERS[index - 1], CHAPTERS[index + 1]];
  return (
    <Inline spread style={{ marginVertical: -8 }}>
      <IconButton
        label="Previous chapter"
        icon={ChevronLeft}
        disabled={!previous}
        onPress={() => previous && onTurn(chapterOf(previous))}
      />
      <Button
        kind="plain"
        label="About this chapter"
        onPress={() => setExplaining(true)}
        style={{ flexShrink: 1 }}
      />
      <IconButton
        label="Next chapter"
        icon={ChevronRight}
        disabled={!next}
        onPress={() => next && onTurn(chapterOf(next))}
      />
      {explaining && (
        <Sheet title={chapterOf(reference)} onClose={() => setExplaining(false)}>
          <Text preset="prose">{notes?.summary}</Text>
          <Text preset="label">{`About ${reference.book}`}</Text>
          <Text>{introduction}</Text>
        </Sheet>
      )}
    </Inline>
  );
}
