import type { GlossaryEntry } from '@devotional/content';
import type { Passage } from '@devotional/scripture';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../ui/sheet';
import { Text, type TextPreset } from '../../ui/text';
import { explainer, useGlossary } from './old-words';
import { PassageBlock, type VerseLook } from './passage-block';
import { setPassage, setSideBySide, type Sections } from './setting';

// A long chapter is set a screenful at a time, so it opens as quickly as a short one.
const BLOCKS_AT_ONCE = 14;
const PAUSE_MS = 30;

interface PassageTextProps {
  passage: Passage;
  /** The same passage in the other translation. */
  beside?: Passage | null;
  sections?: Sections;
  preset?: TextPreset;
  /** A verse that has to be set from the start, to be scrolled to. */
  needs?: number;
  lookOf?(verse: number): VerseLook;
  onPressVerse?(verse: number): void;
  /** Tells where each block is, by the verses that it holds. */
  onPlace?(verses: number[], top: number, height: number): void;
  /** What goes beneath the block in which these verses end. */
  renderAfter?(verses: number[]): ReactNode;
}

/** A passage set in paragraphs and lines, whose old words explain themselves. */
export function PassageText(props: PassageTextProps): ReactElement | null {
  const {
    passage,
    beside,
    sections,
    preset = 'scripture',
    needs,
    lookOf,
    onPressVerse,
    onPlace,
    renderAfter,
  } = props;
  const glossary = useGlossary(passage.translation === 'kjv');
  const [explained, explain] = useState<GlossaryEntry>();
  const blocks = useMemo(() => {
    const oldWords = explainer(passage, glossary);
    return beside
      ? setSideBySide(passage, beside, sections ?? [], oldWords)
      : setPassage(passage, sections ?? [], oldWords);
  }, [passage, beside, sections, glossary]);

  const [set, setSet] = useState(
    () =>
      BLOCKS_AT_ONCE +
      Math.max(
        0,
        blocks.findIndex(({ pieces }) => pieces.some(({ verse }) => verse === needs)),
      ),
  );
  const unfinished = glossary !== undefined && set < blocks.length;
  useEffect(() => {
    if (!unfinished) return;
    const timer = setTimeout(() => setSet(set + BLOCKS_AT_ONCE), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [set, unfinished]);

  if (glossary === undefined) return null;
  return (
    <View>
      {blocks.slice(0, set).map((block, index) => {
        const begun = block.pieces.filter(({ numbered }) => numbered).map(({ verse }) => verse);
        return (
          <View
            key={index}
            onLayout={onPlace && (({ nativeEvent: { layout } }) => onPlace(begun, layout.y, layout.height))}
          >
            <PassageBlock
              block={block}
              first={index === 0}
              preset={beside ? 'narrow' : preset}
              looks={block.pieces.map(({ verse }) => lookOf?.(verse) ?? {})}
              onPressVerse={onPressVerse}
              onPressWord={explain}
            />
            {renderAfter?.(
              blocks[index + 1]?.pieces[0]?.numbered === false ? [] : block.pieces.map(({ verse }) => verse),
            )}
          </View>
        );
      })}
      {explained && (
        <Sheet title={explained.word} onClose={() => explain(undefined)}>
          <Text preset="prose">{explained.meaning}</Text>
        </Sheet>
      )}
    </View>
  );
}
