import { createContext, use } from 'react';
import { palettes } from './palettes';

const light = {
  dark: false,
  ...palettes.light,
  scrim: 'rgba(19, 25, 21, 0.45)',
  leaf: '#55834F',
  deepLeaf: '#35603F',
  youngLeaf: '#8DB073',
  bark: '#7A5A3E',
  soil: '#D5C5A5',
  fruit: '#E9B949',
  blossom: '#FFFDF8',
  water: '#6F9FB0',
  goldMark: '#F7E6B0',
  greenMark: '#D8E9C6',
  blueMark: '#D6E6EF',
  roseMark: '#F7DDD6',
};

export type Theme = typeof light;
export type Colour = Exclude<keyof Theme, 'dark'>;

const dark: Theme = {
  dark: true,
  ...palettes.dark,
  scrim: 'rgba(0, 0, 0, 0.6)',
  leaf: '#6FA268',
  deepLeaf: '#4F8558',
  youngLeaf: '#A5C98B',
  bark: '#B08C66',
  soil: '#463E30',
  fruit: '#F0C868',
  blossom: '#F3E9DC',
  water: '#7FB0C0',
  goldMark: '#483B16',
  greenMark: '#28452A',
  blueMark: '#223F4D',
  roseMark: '#4F2E2A',
};

export const themes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32, xxl: 48 };
export const RADIUS = 20;
export const TOUCH_TARGET = 48;

/** The reading column, which a wide screen centres. */
export const column = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
} as const;

export const ThemeContext = createContext<Theme>(light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
