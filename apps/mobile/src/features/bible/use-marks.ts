import type { RecordOf } from '@devotional/domain';
import { parseReference } from '@devotional/scripture';
import { useStored } from '../../shared/data/queries';
import type { Colour } from '../../ui/theme';

interface Marks {
  fills: Partial<Record<number, Colour>>;
  notes: (RecordOf<'verseNote'> & { lastVerse: number })[];
}

const NO_MARKS: Marks = { fills: {}, notes: [] };

export function useMarks(chapter: string): Marks {
  const marks = useStored({
    key: ['marks', chapter],
    topics: ['highlight', 'verseNote'],
    async read({ store }): Promise<Marks> {
      const [highlights, notes] = await Promise.all([
        store.list('highlight', { group: chapter }),
        store.list('verseNote', { group: chapter }),
      ]);
      return {
        fills: Object.fromEntries(
          highlights.map(({ id, colour }) => [parseReference(id).verse, `${colour}Mark`]),
        ),
        notes: notes.map((note) => ({ ...note, lastVerse: parseReference(note.id).endVerse })),
      };
    },
  });
  return marks ?? NO_MARKS;
}
