import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTheme, type Colour } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
}

export function Icon({ glyph: Drawing, colour = 'ink', size = 22 }: IconProps): ReactElement {
  return (
    <Drawing
      color={useTheme()[colour]}
      size={size}
      strokeWidth={1.75}
      aria-hidden
      style={{ flexShrink: 0 }}
    />
  );
}
