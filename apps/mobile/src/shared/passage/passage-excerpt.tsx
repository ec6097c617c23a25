import type { Translation } from '@devotional/scripture';
import type { ReactElement } from 'react';
import { Text, useTypeStyle, type TextPreset } from '../../ui/text';
import { renderRuns } from './runs';
import { runsOf } from './setting';
import { usePassage } from './use-passage';

const VERSES_SHOWN = 4;

interface PassageExcerptProps {
  reference: string;
  translation?: Translation;
  preset?: TextPreset;
  lines?: number;
}

/** A passage as one run of words. With `lines`, only its opening. */
export function PassageExcerpt({
  reference,
  translation,
  preset = 'excerpt',
  lines,
}: PassageExcerptProps): ReactElement {
  const passage = usePassage(reference, translation);
  const { fontSize, lineHeight } = useTypeStyle(preset);
  return (
    <Text
      preset={preset}
      numberOfLines={lines}
      style={passage === undefined && { minHeight: lineHeight * (lines ?? 1) }}
    >
      {renderRuns(runsOf(passage?.verses.slice(0, lines && VERSES_SHOWN) ?? []), fontSize)}
    </Text>
  );
}
