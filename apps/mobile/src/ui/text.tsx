import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, useWindowDimensions, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_SCALE } from '../platform/text-scale';
import { fonts } from './fonts';
import { useTheme, type Colour } from './theme';

export const READING_SIZE = { min: 17, standard: 20, max: 28 };

/** The member's size for Scripture. Devotional prose follows it. */
export const ReadingSizeContext = createContext(READING_SIZE.standard);

const presets = {
  title: { font: fonts.serifMedium, size: 26, line: 34, heading: 1 },
  heading: { font: fonts.serifMedium, size: 20, line: 28, heading: 2 },
  /** The name of an item in a card or a list. */
  name: { font: fonts.serifMedium, size: 18, line: 26 },
  /** Scripture on a card, whose size is fixed. */
  excerpt: { font: fonts.serif, size: 20, line: 30 },
  scripture: { font: fonts.serif, size: 20, line: 30, adjustable: true },
  prose: { font: fonts.serif, size: 18, line: 28, adjustable: true },
  /** Scripture in one of two columns. */
  narrow: { font: fonts.serif, size: 16, line: 24, adjustable: true },
  body: { font: fonts.sans, size: 16, line: 24 },
  strong: { font: fonts.sansBold, size: 16, line: 24 },
  caption: { font: fonts.sans, size: 13, line: 18, colour: 'muted' },
  label: { font: fonts.sansBold, size: 13, line: 18, colour: 'gold' },
} satisfies Record<string, Preset>;

interface Preset {
  font: string;
  size: number;
  line: number;
  colour?: Colour;
  heading?: number;
  adjustable?: boolean;
}

export type TextPreset = keyof typeof presets;

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  color: string;
}

export function useTypeStyle(name: TextPreset, colour?: Colour): TypeStyle {
  const preset: Preset = presets[name];
  const readingSize = use(ReadingSizeContext);
  const scale = TEXT_SCALE * (preset.adjustable ? readingSize / READING_SIZE.standard : 1);
  const color = useTheme()[colour ?? preset.colour ?? 'ink'];
  return { fontFamily: preset.font, fontSize: preset.size * scale, lineHeight: preset.line * scale, color };
}

/** How much larger than standard the system's text is, for layouts that make room for it. */
export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale * TEXT_SCALE;
}

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ preset = 'body', colour, centred, style, ...props }: TextProps): ReactElement {
  const { heading }: Preset = presets[preset];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[useTypeStyle(preset, colour), { flexShrink: 1 }, centred && { textAlign: 'center' }, style]}
    />
  );
}
