/** The colours that the app and the back office share. `outline` is for the edges of controls, never for text. */
export const palettes = {
  light: {
    paper: '#F7F3EA',
    card: '#FFFDF8',
    wash: '#E6ECDC',
    hairline: '#E4DDCD',
    ink: '#232B25',
    muted: '#5A6359',
    moss: '#35603F',
    gold: '#835A12',
    clay: '#A0402C',
    outline: '#788073',
  },
  dark: {
    paper: '#131915',
    card: '#1C241E',
    wash: '#253127',
    hairline: '#2C362E',
    ink: '#ECE8DC',
    muted: '#A7B0A3',
    moss: '#9CC79B',
    gold: '#E0B866',
    clay: '#EE9C87',
    outline: '#778375',
  },
};
