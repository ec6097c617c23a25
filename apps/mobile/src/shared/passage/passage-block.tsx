import type { GlossaryEntry } from '@devotional/content';
import { memo, type ReactElement } from 'react';
import { Platform, Text as Span, View, type TextStyle } from 'react-native';
import { fonts } from '../../ui/fonts';
import { Text, useTypeStyle, type TextPreset } from '../../ui/text';
import { space, useTheme, type Colour } from '../../ui/theme';
import { renderRuns } from './runs';
import type { Block, Piece } from './setting';

export interface VerseLook {
  fill?: Colour;
  selected?: boolean;
}

interface PassageBlockProps {
  block: Block;
  first: boolean;
  preset: TextPreset;
  /** One for each of the block's pieces. */
  looks: VerseLook[];
  onPressVerse?(verse: number): void;
  onPressWord(entry: GlossaryEntry): void;
}

// A poetic line that runs over is indented. Only the web can do that; a phone has the space between lines.
const HANGING =
  Platform.OS === 'web' && ({ paddingLeft: space.gutter, textIndent: `-${space.gutter}px` } as TextStyle);
const UNHUNG = Platform.OS === 'web' && ({ textIndent: '0' } as TextStyle);

// Keeps a verse's number on the line of its first word.
const WORD_JOINER = '\u2060';

function Typeset({
  block,
  first,
  preset,
  looks,
  onPressVerse,
  onPressWord,
}: PassageBlockProps): ReactElement {
  const theme = useTheme();
  const { fontSize } = useTypeStyle(preset);
  const { poetry, opens, section, title, pieces, beside } = block;

  const renderPiece = ({ verse, numbered, runs }: Piece, place: number): ReactElement => {
    const { fill, selected = false } = looks[place] ?? {};
    const press = onPressVerse && (() => onPressVerse(verse));
    return (
      <Span key={place} onPress={press} suppressHighlighting>
        {place > 0 && ' '}
        <Span
          style={[
            fill && { backgroundColor: theme[fill] },
            selected && { textDecorationLine: 'underline', textDecorationColor: theme.moss },
          ]}
        >
          {numbered && (
            <Span
              {...(press && {
                role: 'button',
                'aria-label': `Verse ${verse}`,
                'aria-pressed': selected,
                onPress: press,
              })}
              style={[{ fontFamily: fonts.sansBold, fontSize: fontSize * 0.6, color: theme.gold }, UNHUNG]}
            >
              {`${verse}\u00a0`}
            </Span>
          )}
          {numbered && press && WORD_JOINER}
          {runs.map(({ oldWord, ...run }, index) => (
            <Span
              key={index}
              {...(oldWord && {
                role: 'button',
                onPress: () => onPressWord(oldWord),
                style: [
                  {
                    textDecorationLine: 'underline',
                    textDecorationStyle: 'dotted',
                    textDecorationColor: theme.outline,
                  },
                  UNHUNG,
                ],
              })}
            >
              {renderRuns([run], fontSize)}
            </Span>
          ))}
        </Span>
      </Span>
    );
  };

  return (
    <View
      style={{
        gap: space.sm,
        paddingTop: first ? 0 : section ? space.xl : opens || title ? space.lg : space.xs,
      }}
    >
      {section && (
        <Text preset="strong" colour="gold" role="heading" aria-level={2}>
          {section}
        </Text>
      )}
      {title && (
        <Text preset="narrow" colour="muted" style={{ fontFamily: fonts.serifItalic }}>
          {renderRuns(title, fontSize * 0.8)}
        </Text>
      )}
      <View style={{ flexDirection: 'row', gap: space.lg }}>
        <Text preset={preset} style={[{ flex: 1 }, poetry && HANGING]}>
          {pieces.map(renderPiece)}
        </Text>
        {beside && (
          <Text preset={preset} style={{ flex: 1 }}>
            {renderPiece(beside, 0)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Choosing a verse sets again only the blocks whose look has changed. */
export const PassageBlock = memo(
  Typeset,
  (before, after) =>
    before.block === after.block &&
    before.preset === after.preset &&
    before.onPressVerse === after.onPressVerse &&
    JSON.stringify(before.looks) === JSON.stringify(after.looks),
);
