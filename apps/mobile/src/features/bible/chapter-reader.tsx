import { chapterOf, markChapterRead } from '@devotional/client';
import {
  isWholeChapters,
  makeReference,
  parseReference,
  translationNames,
  translations,
  type Reference,
} from '@devotional/scripture';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useOpenedAt } from '../../shared/data/client';
import { useTranslation } from '../../shared/data/member';
import { useValue } from '../../shared/data/records';
import { useListening } from '../../shared/listening';
import { AskAbout } from '../../shared/passage/ask-about';
import type { VerseLook } from '../../shared/passage/passage-block';
import { PassageText } from '../../shared/passage/passage-text';
import { usePassage } from '../../shared/passage/use-passage';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { column, space } from '../../ui/theme';
import { ChapterPicker } from './book-picker';
import { ChapterFooter } from './chapter-footer';
import { ReaderOptions } from './reader-options';
import { SIDE_BY_SIDE_KEY, useBookNotes } from './reading-state';
import { useMarks } from './use-marks';
import { useVerseScrolling } from './use-verse-scrolling';
import { VerseActions } from './verse-actions';
import { VerseNoteSheet } from './verse-note-sheet';

type Range = { verse: number; endVerse: number } | null;

/** A tap beyond the selection stretches it; one on its end shortens it; one inside clears it. */
function afterTap(range: Range, tapped: number): Range {
  if (!range) return { verse: tapped, endVerse: tapped };
  const { verse, endVerse } = range;
  if (tapped < verse || tapped > endVerse)
    return { verse: Math.min(verse, tapped), endVerse: Math.max(endVerse, tapped) };
  return tapped === endVerse && verse < endVerse ? { verse, endVerse: endVerse - 1 } : null;
}

export function ChapterReader({ reference, at }: { reference: Reference; at?: number }): ReactElement {
  const chapter = chapterOf(reference);
  const router = useRouter();
  const acknowledge = useAcknowledge();
  const openedAt = useOpenedAt();
  const own = useTranslation();
  const both = useValue<boolean>(SIDE_BY_SIDE_KEY);
  const passage = usePassage(chapter, both ? 'kjv' : own);
  const beside = usePassage(chapter, both ? 'web' : own);
  const bookNotes = useBookNotes(reference.book);
  const chapterNotes = bookNotes?.chapters[reference.chapter - 1];
  const { fills, notes } = useMarks(chapter);
  const [range, setRange] = useState<Range>(null);
  const [noting, setNoting] = useState<Reference>();
  const [picking, setPicking] = useState(false);

  const spokenVerses = (own === 'kjv' ? passage : beside)?.verses.map(({ text }) => text) ?? [];
  const listening = useListening(spokenVerses, (place) => `Verse ${place + 1}`);
  const spoken = listening.place === undefined ? undefined : listening.place + 1;
  const start = at ?? reference.verse;
  const { scroller, onPlace, onScroll } = useVerseScrolling(chapter, spoken ?? start);
  const onPressVerse = useCallback((verse: number) => setRange((before) => afterTap(before, verse)), []);
  const markRead = useAction(async ({ store }) =>
    acknowledge('Marked as read', await markChapterRead(store, chapter, openedAt)),
  );
  const turnTo = (next: string): void => router.setParams({ reference: next, at: undefined });

  const lookOf = (verse: number): VerseLook => {
    const cited =
      !isWholeChapters(reference) &&
      verse >= reference.verse &&
      (verse <= reference.endVerse || reference.endChapter > reference.chapter);
    const pointedAt = spoken === undefined ? cited : verse === spoken;
    return {
      fill: verse === spoken ? 'wash' : (fills[verse] ?? (pointedAt ? 'wash' : undefined)),
      selected: range !== null && verse >= range.verse && verse <= range.endVerse,
    };
  };
  const selection = range && makeReference({ book: reference.book, chapter: reference.chapter, ...range });
  const footer = selection ? (
    <VerseActions verses={selection} onNote={() => setNoting(selection)} onDone={() => setRange(null)} />
  ) : (
    (listening.controls ?? (
      <ChapterFooter
        reference={reference}
        notes={chapterNotes}
        introduction={bookNotes?.introduction}
        onTurn={turnTo}
      />
    ))
  );

  return (
    <Screen
      title={chapter}
      onPressTitle={() => setPicking(true)}
      scroll={false}
      footer={footer}
      actions={
        <>
          {listening.button}
          <ReaderOptions shown={both ? 'both' : own} />
        </>
      }
    >
      <ScrollView
        ref={scroller}
        onScroll={onScroll}
        scrollEventThrottle={200}
        contentContainerStyle={[column, { gap: space.gutter, paddingTop: space.sm, paddingBottom: space.xl }]}
      >
        {passage && beside && both !== undefined && bookNotes !== undefined && (
          <>
            <PassageText
              key={both ? 'both' : own}
              passage={passage}
              beside={both ? beside : null}
              sections={chapterNotes?.sections}
              needs={start}
              lookOf={lookOf}
              onPressVerse={onPressVerse}
              onPlace={onPlace}
              renderAfter={(verses) =>
                notes
                  .filter(({ lastVerse }) => verses.includes(lastVerse))
                  .map(({ id, text }) => (
                    <Row
                      key={id}
                      icon={NotebookPen}
                      title={`Your note on ${id}`}
                      detail={text.slice(0, 120)}
                      onPress={() => setNoting(parseReference(id))}
                    />
                  ))
              }
            />
            <Text preset="caption">
              {(both ? translations : [own]).map((name) => translationNames[name]).join(', beside the ')}
            </Text>
            <Button kind="outlined" label="Mark as read" onPress={markRead.run} />
            <AskAbout reference={chapter} />
          </>
        )}
      </ScrollView>
      {picking && <ChapterPicker book={reference.book} onChoose={turnTo} onClose={() => setPicking(false)} />}
      {noting && (
        <VerseNoteSheet
          verses={noting}
          onClose={() => {
            setNoting(undefined);
            setRange(null);
          }}
        />
      )}
    </Screen>
  );
}
