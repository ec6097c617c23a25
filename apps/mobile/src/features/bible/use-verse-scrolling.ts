import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useClient } from '../../shared/data/client';
import { space } from '../../ui/theme';
import { showError } from '../../ui/toast';
import { PLACE_KEY, type Place } from './reading-state';

const SETTLED_MS = 500;

interface VerseScrolling {
  scroller: RefObject<ScrollView | null>;
  onPlace(verses: number[], top: number, height: number): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Brings a verse into view as soon as it is set, and remembers where the reader stops. */
export function useVerseScrolling(chapter: string, wanted: number): VerseScrolling {
  const { store } = useClient();
  const scroller = useRef<ScrollView>(null);
  const tops = useRef(new Map<number, number>());
  const awaited = useRef<number | null>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);

  const remember = useCallback(
    (verse: number) => void store.setValue(PLACE_KEY, { chapter, verse } satisfies Place).catch(showError),
    [store, chapter],
  );
  const reveal = useCallback(() => {
    const top = tops.current.get(awaited.current ?? 0);
    if (top === undefined) return;
    awaited.current = null;
    scroller.current?.scrollTo({ y: Math.max(0, top - space.xl), animated: false });
  }, []);

  useEffect(() => {
    awaited.current = wanted;
    reveal();
    remember(wanted);
    return () => clearTimeout(settling.current);
  }, [wanted, reveal, remember]);

  return {
    scroller,
    onPlace(verses, top, height) {
      // Within a paragraph, a verse's place is estimated. A hidden screen reports no height.
      if (height > 0)
        verses.forEach((verse, index) => tops.current.set(verse, top + (height * index) / verses.length));
      reveal();
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      clearTimeout(settling.current);
      settling.current = setTimeout(() => {
        const below = [...tops.current].filter(([, top]) => top >= contentOffset.y).map(([verse]) => verse);
        if (below.length > 0) remember(Math.min(...below));
      }, SETTLED_MS);
    },
  };
}
