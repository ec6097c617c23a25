import type { Translation } from '@devotional/scripture';
import type { ReactElement } from 'react';
import { Text, useTypeStyle, type TextPreset } from '../../ui/text';
import { renderRuns } from './runs';
import { usePassage } from './use-passage';

const SPACE = { text: ' ', italic: false, smallCaps: false };
const VERSES_SHOWN = 6;

interface PassageExcerptProps {
  reference: string;
  translation?: Translation;
  preset?: TextPreset;
  lines?: number;
}

/** The opening of a passage as one run of words, for a card. */
export function PassageExcerpt({
  reference,
  translation,
  preset = 'excerpt',
  lines,
}: PassageExcerptProps): ReactElement {
  const passage = usePassage(reference, translation);
  const { fontSize, lineHeight } = useTypeStyle(preset);
  const parts = passage?.verses.slice(0, VERSES_SHOWN).flatMap((verse) => verse.parts) ?? [];
  return (
    <Text
      preset={preset}
      numberOfLines={lines}
      style={passage === undefined && { minHeight: lineHeight * (lines ?? 1) }}
    >
      {renderRuns(parts.flatMap(({ runs }) => [SPACE, ...runs]).slice(1), fontSize)}
    </Text>
  );
}
