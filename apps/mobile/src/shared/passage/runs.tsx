import type { Run } from '@devotional/scripture';
import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { fonts } from '../../ui/fonts';

const SMALL_CAPS = 0.8;

/** A verse's words, for the inside of a `Text` of this font size. */
export function renderRuns(runs: Run[], fontSize: number): ReactNode[] {
  return runs.map(({ text, italic, smallCaps }, index) =>
    italic || smallCaps ? (
      <Span key={index} style={italic && { fontFamily: fonts.serifItalic }}>
        {smallCaps ? text.slice(0, 1) : text}
        {smallCaps && <Span style={{ fontSize: fontSize * SMALL_CAPS }}>{text.slice(1)}</Span>}
      </Span>
    ) : (
      text
    ),
  );
}
