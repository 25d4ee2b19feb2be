import { darkColors, lightColors, type Palette } from './colors';

/** The papers that the reader offers, whatever the app's theme. */
export const READER_PALETTES = {
  light: lightColors,
  sepia: {
    ...lightColors,
    background: '#f3e5c8',
    sheet: '#f3e5c8',
    section: '#e9d8b4',
    card: '#faf1dc',
    track: '#dfcba1',
    accent: '#664a00',
    text: '#33250f',
    textMuted: '#54432a',
  },
  dark: darkColors,
} satisfies Record<string, Palette>;

/** Fills behind Quran text, which keeps its colour. */
export const HIGHLIGHT_COLORS = {
  light: { word: '#fed65b', verse: '#fdeaa6' },
  dark: { word: '#66530c', verse: '#33331a' },
} as const;
