import { createTheme, type CSSVariablesResolver } from '@mantine/core';
import { palettes } from '../../../mobile/src/ui/palettes';

function variablesOf(palette: typeof palettes.light): Record<string, string> {
  const { paper, card, wash, ink, muted, moss, clay, outline } = palette;
  const mantine = {
    body: paper,
    text: ink,
    dimmed: muted,
    placeholder: muted,
    error: clay,
    anchor: moss,
    default: 'transparent',
    'default-hover': wash,
    'default-color': moss,
    'default-border': outline,
    disabled: wash,
    'disabled-color': muted,
    'green-filled': moss,
    'green-filled-hover': `color-mix(in srgb, ${moss} 85%, ${ink})`,
    'green-light': wash,
    'green-light-hover': wash,
    'green-light-color': moss,
    white: card,
  };
  return Object.fromEntries([
    ...Object.entries(palette).map(([name, colour]) => [`--${name}`, colour]),
    ...Object.entries(mantine).map(([name, colour]) => [`--mantine-color-${name}`, colour]),
  ]) as Record<string, string>;
}

export const colours: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(palettes.light),
  dark: variablesOf(palettes.dark),
});

const field = { defaultProps: { size: 'md', radius: 'md' } };

export const theme = createTheme({
  primaryColor: 'green',
  fontFamily: 'Figtree, system-ui, sans-serif',
  headings: {
    fontFamily: 'Literata, Georgia, serif',
    fontWeight: '500',
    sizes: {
      h1: { fontSize: '1.875rem', lineHeight: '1.25' },
      h2: { fontSize: '1.25rem', lineHeight: '1.35' },
    },
  },
  radius: { md: '12px', lg: '20px' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Button: { defaultProps: { size: 'md', radius: 'xl' } },
    ActionIcon: { defaultProps: { size: 44, radius: 'xl', variant: 'subtle' } },
    Modal: {
      defaultProps: {
        radius: 'lg',
        padding: 'lg',
        centered: true,
        closeButtonProps: { 'aria-label': 'Close', size: 44 },
      },
    },
    Checkbox: { defaultProps: { size: 'md', iconColor: 'var(--paper)' } },
    Radio: { defaultProps: { size: 'md', iconColor: 'var(--paper)' } },
    TextInput: field,
    Textarea: field,
    NumberInput: field,
    NativeSelect: field,
  },
});
