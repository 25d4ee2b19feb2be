import type { TextStyle } from 'react-native';
import type { Language } from '../features/accounts/profile';

type TypeToken = {
  fontFamily: string;
  /** Used with the system font; each bundled font file has its own family name and one weight. */
  systemWeight: TextStyle['fontWeight'];
  fontSize: number;
  lineHeight: number;
  /** Large type grows less with the system text size, so that words still fit a line. */
  maxScale: number;
  letterSpacing?: number;
};

const MANROPE_EXTRA_BOLD = { fontFamily: 'Manrope-ExtraBold', systemWeight: '700' } as const;
const MANROPE_BOLD = { fontFamily: 'Manrope-Bold', systemWeight: '700' } as const;
const JAKARTA_REGULAR = { fontFamily: 'PlusJakartaSans-Regular', systemWeight: '400' } as const;
const JAKARTA_SEMI_BOLD = { fontFamily: 'PlusJakartaSans-SemiBold', systemWeight: '600' } as const;

const TYPE_TOKENS = {
  figure: { ...MANROPE_EXTRA_BOLD, fontSize: 52, lineHeight: 64, maxScale: 1.1 },
  headline: {
    ...MANROPE_EXTRA_BOLD,
    fontSize: 30,
    lineHeight: 38,
    maxScale: 1.2,
    letterSpacing: -0.4,
  },
  title: { ...MANROPE_BOLD, fontSize: 20, lineHeight: 27, maxScale: 1.5 },
  subtitle: { ...MANROPE_BOLD, fontSize: 17, lineHeight: 23, maxScale: 1.7 },
  body: { ...JAKARTA_REGULAR, fontSize: 16, lineHeight: 24, maxScale: 2 },
  bodyStrong: { ...JAKARTA_SEMI_BOLD, fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { ...JAKARTA_REGULAR, fontSize: 14, lineHeight: 20, maxScale: 2 },
  captionStrong: { ...JAKARTA_SEMI_BOLD, fontSize: 14, lineHeight: 20, maxScale: 2 },
  label: { ...JAKARTA_SEMI_BOLD, fontSize: 12, lineHeight: 17, maxScale: 2, letterSpacing: 1 },
  tiny: { ...JAKARTA_SEMI_BOLD, fontSize: 12, lineHeight: 16, maxScale: 2 },
} satisfies Record<string, TypeToken>;

export type TextVariant = keyof typeof TYPE_TOKENS;

/** Arabic outside the Quran text, in every interface language. */
export const ARABIC_FONT = { regular: 'Amiri-Regular', bold: 'Amiri-Bold' } as const;

/** Arabic letters have marks above and below the Latin line box. */
const MIN_ARABIC_LINE_HEIGHT = 1.5;

export function getTextStyle(
  variant: TextVariant,
  language: Language,
  fontScale: number,
): TextStyle {
  const token: TypeToken = TYPE_TOKENS[variant];
  const scale = Math.min(fontScale, token.maxScale);
  const fontSize = token.fontSize * scale;
  const lineHeight = token.lineHeight * scale;
  if (language === 'ar') {
    return {
      fontSize,
      lineHeight: Math.max(lineHeight, fontSize * MIN_ARABIC_LINE_HEIGHT),
      fontWeight: token.systemWeight,
    };
  }
  if (language === 'ja') return { fontSize, lineHeight, fontWeight: token.systemWeight };
  return { fontSize, lineHeight, fontFamily: token.fontFamily, letterSpacing: token.letterSpacing };
}
