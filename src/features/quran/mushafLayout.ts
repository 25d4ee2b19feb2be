import {
  MUSHAF_LINE_COUNT,
  type MushafLine,
  type MushafPage,
  type MushafWord,
  type MushafWordLine,
} from './mushafPage';
import type { VerseKey } from './verses';

/**
 * Marks reach up to this many em beyond a word's width. Android clips a Text to its box, so each word
 * is centred in a box that is this much wider on both sides.
 */
export const MUSHAF_INK_OVERHANG = 1;

/** In em: the font's highest mark (1.22) plus its lowest (0.62), so that lines never touch. */
const MUSHAF_MIN_LINE_HEIGHT = 1.85;

/** In points, on both sides of the lines. */
export const MUSHAF_PAGE_MARGIN = 16;

/** In points. A high pause mark on the first line can pass the top of the line. */
const VERTICAL_MARGIN = 4;
const MAX_LINE_HEIGHT = 2.4;
/** In em. About five lines in six fit; the others get a smaller font. */
const NOMINAL_LINE_WIDTH = 17;
const MIN_WORD_GAP = 0.14;
const CENTERED_WORD_GAP = 0.3;

/** In points. The same for all 604 pages, so that the text does not change size on a page turn. */
export type MushafMetrics = { fontSize: number; lineWidth: number; lineHeight: number };

/** In points. The words and gaps take `contentWidth`, which is at most `lineWidth`. */
export type MushafLineFit = { fontSize: number; wordGap: number; contentWidth: number };

/** Fits 15 lines into a box. Pass `Infinity` as `height` for a page that scrolls or is zoomed. */
export function getMushafMetrics(width: number, height: number): MushafMetrics {
  const availableLineHeight = (height - 2 * VERTICAL_MARGIN) / MUSHAF_LINE_COUNT;
  const fontSize = Math.min(
    width / NOMINAL_LINE_WIDTH,
    availableLineHeight / MUSHAF_MIN_LINE_HEIGHT,
  );
  return {
    fontSize,
    lineWidth: fontSize * NOMINAL_LINE_WIDTH,
    lineHeight: Math.min(availableLineHeight, fontSize * MAX_LINE_HEIGHT),
  };
}

/** Justifies `line` by its word gaps, and reduces its font size if the minimum gap does not fit. */
export function fitMushafLine(line: MushafWordLine, metrics: MushafMetrics): MushafLineFit {
  const gapCount = line.words.length - 1;
  const minGap = line.isCentered ? CENTERED_WORD_GAP : MIN_WORD_GAP;
  const minWidth = line.width + gapCount * minGap;
  const fontSize = Math.min(metrics.fontSize, metrics.lineWidth / minWidth);
  if (line.isCentered || gapCount === 0) {
    return { fontSize, wordGap: minGap * fontSize, contentWidth: minWidth * fontSize };
  }
  const wordGap = (metrics.lineWidth - line.width * fontSize) / gapCount;
  return { fontSize, wordGap, contentWidth: metrics.lineWidth };
}

/** In points, from the top right corner of the text block. */
export type Box = { top: number; right: number; width: number; height: number };

export type PositionedWord = Pick<MushafWord, 'wordIndex' | 'text'> & { box: Box };

/** The words of one verse on one line. */
export type VerseSegment = VerseKey & { words: PositionedWord[]; box: Box };

export type PositionedLine = { box: Box; fontSize: number } & (
  Exclude<MushafLine, MushafWordLine> | { type: 'words'; segments: VerseSegment[] }
);

export type MushafLayout = { page: number; width: number; height: number; lines: PositionedLine[] };

export function scaleMushafMetrics(metrics: MushafMetrics, zoom: number): MushafMetrics {
  return {
    fontSize: metrics.fontSize * zoom,
    lineWidth: metrics.lineWidth * zoom,
    lineHeight: metrics.lineHeight * zoom,
  };
}

/** Returns the box from the first of `words` to the last, or null for none. They share a line. */
export function getWordsBox(words: readonly PositionedWord[]): Box | null {
  const first = words[0]?.box;
  const last = words.at(-1)?.box;
  return first && last ? { ...first, width: last.right + last.width - first.right } : null;
}

// This runs for every word of a page, so it avoids object spread, which is slow without a JIT.
function positionWords(line: MushafWordLine, lineBox: Box, fit: MushafLineFit): VerseSegment[] {
  const { top, height } = lineBox;
  const segments: VerseSegment[] = [];
  let segment: VerseSegment | undefined;
  let right = (lineBox.width - fit.contentWidth) / 2;
  for (const { surah, verse, wordIndex, text, width: widthEm } of line.words) {
    const width = widthEm * fit.fontSize;
    if (segment?.verse !== verse || segment.surah !== surah) {
      segment = { surah, verse, words: [], box: { top, right, width, height } };
      segments.push(segment);
    }
    segment.words.push({ wordIndex, text, box: { top, right, width, height } });
    segment.box.width = right + width - segment.box.right;
    right += width + fit.wordGap;
  }
  return segments;
}

/** Positions every word from its measured width, so that no text engine decides a line break. */
export function layOutMushafPage(
  { page, lines }: MushafPage,
  metrics: MushafMetrics,
): MushafLayout {
  const { lineWidth, lineHeight } = metrics;
  return {
    page,
    width: lineWidth,
    height: lines.length * lineHeight,
    lines: lines.map((line, index): PositionedLine => {
      const box = { top: index * lineHeight, right: 0, width: lineWidth, height: lineHeight };
      if (line.type !== 'words') return { ...line, box, fontSize: metrics.fontSize };
      const fit = fitMushafLine(line, metrics);
      return {
        type: 'words',
        box,
        fontSize: fit.fontSize,
        segments: positionWords(line, box, fit),
      };
    }),
  };
}
