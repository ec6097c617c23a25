import type { Passage, Run } from '@devotional/scripture';
import type { ReactElement } from 'react';
import { Text as Span, View } from 'react-native';
import { fonts } from '../../ui/fonts';
import { Text, useTypeStyle, type TextPreset } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { renderRuns } from './runs';

/** A paragraph of prose, or one line of poetry. */
interface Block {
  poetry: boolean;
  opens: boolean;
  pieces: { number: number | null; runs: Run[] }[];
}

function blocksOf(passage: Passage): Block[] {
  const blocks: Block[] = [];
  for (const verse of passage.verses) {
    verse.parts.forEach(({ kind, opens, runs }, index) => {
      const piece = { number: index === 0 && passage.verses.length > 1 ? verse.verse : null, runs };
      const last = blocks.at(-1);
      if (last && !last.poetry && kind === 'prose' && !opens) last.pieces.push(piece);
      else blocks.push({ poetry: kind === 'poetry', opens, pieces: [piece] });
    });
  }
  return blocks;
}

/** A passage set in paragraphs and lines, with small verse numbers. */
export function PassageText({
  passage,
  preset = 'scripture',
}: {
  passage: Passage;
  preset?: TextPreset;
}): ReactElement {
  const { fontSize } = useTypeStyle(preset);
  const numberStyle = { fontFamily: fonts.sansBold, fontSize: fontSize * 0.6, color: useTheme().gold };
  return (
    <View>
      {blocksOf(passage).map(({ opens, pieces }, index) => (
        <Text
          key={index}
          preset={preset}
          selectable
          style={index > 0 && { marginTop: opens ? space.lg : space.xs }}
        >
          {pieces.map(({ number, runs }, place) => (
            <Span key={place}>
              {place > 0 && ' '}
              {number !== null && <Span style={numberStyle}>{`${number}\u00a0`}</Span>}
              {renderRuns(runs, fontSize)}
            </Span>
          ))}
        </Text>
      ))}
    </View>
  );
}
