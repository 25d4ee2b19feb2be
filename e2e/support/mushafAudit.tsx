// This module runs in the browser. mushafPages.test.ts bundles it without the rest of the app.
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import {
  getMushafMetrics,
  layOutMushafPage,
  MUSHAF_PAGE_MARGIN,
} from '../../src/features/quran/mushafLayout';
import { MUSHAF_FONT_FAMILY, type MushafPage } from '../../src/features/quran/mushafPage';
import { MushafTextBlock } from '../../src/screens/reader/mushaf/MushafTextBlock';

export type PageAudit = { text: string; faults: string[] };

type Edges = { left: number; right: number; top: number; bottom: number };
type MeasuredWord = {
  element: HTMLElement;
  text: string;
  box: DOMRect;
  advance: Edges;
  ink: Edges;
};

const TOLERANCE = 0.5;
const CANVAS_FONT_SIZE = 200;

const metricsByText = new Map<string, TextMetrics>();
const canvas = document.createElement('canvas').getContext('2d');
const range = document.createRange();

function measureText(text: string): TextMetrics {
  const cached = metricsByText.get(text);
  if (cached) return cached;
  if (!canvas) throw new Error('The browser has no 2D canvas.');
  const font = `${CANVAS_FONT_SIZE}px ${MUSHAF_FONT_FAMILY}`;
  Object.assign(canvas, { font, direction: 'rtl', textAlign: 'left' });
  const metrics = canvas.measureText(text);
  metricsByText.set(text, metrics);
  return metrics;
}

/** `advance` is the space that the text takes on its line; `ink` is what its glyphs cover. */
function measureWord(element: HTMLElement): MeasuredWord {
  const text = element.textContent ?? '';
  const metrics = measureText(text);
  range.selectNodeContents(element);
  const { left, right, top, bottom } = range.getBoundingClientRect();
  const scale = parseFloat(element.style.fontSize) / CANVAS_FONT_SIZE;
  const baseline = top + metrics.fontBoundingBoxAscent * scale;
  const ink = {
    left: left - metrics.actualBoundingBoxLeft * scale,
    right: left + metrics.actualBoundingBoxRight * scale,
    top: baseline - metrics.actualBoundingBoxAscent * scale,
    bottom: baseline + metrics.actualBoundingBoxDescent * scale,
  };
  const box = element.getBoundingClientRect();
  return { element, text, box, advance: { left, right, top, bottom }, ink };
}

function isInside(inner: Edges, outer: Edges): boolean {
  return (
    inner.left >= outer.left - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE
  );
}

/** On one line, a later word must lie wholly to the left. On different lines, inks must not meet. */
function isOverlapping(word: MeasuredWord, later: MeasuredWord): boolean {
  if (later.box.top === word.box.top) return later.advance.right > word.advance.left + TOLERANCE;
  return (
    word.ink.bottom - later.ink.top > TOLERANCE &&
    Math.min(word.ink.right, later.ink.right) - Math.max(word.ink.left, later.ink.left) > TOLERANCE
  );
}

function auditRenderedPage(container: HTMLElement): PageAudit {
  const viewport = container.getBoundingClientRect();
  const selector = '[data-testid=mushaf-word], [data-testid=basmala]';
  const words = [...container.querySelectorAll<HTMLElement>(selector)].map(measureWord);
  const faults = words.flatMap((word, index) => {
    const checks = {
      wrapped: word.box.height > parseFloat(word.element.style.lineHeight) + 1,
      clipped: !isInside(word.ink, word.box) || !isInside(word.ink, viewport),
      overlapping: words.slice(index + 1).some(later => isOverlapping(word, later)),
    };
    return Object.entries(checks).flatMap(([name, isFault]) =>
      isFault ? `${name}: ${word.text}` : [],
    );
  });
  const verseWords = words.filter(word => word.element.dataset.testid === 'mushaf-word');
  return { text: verseWords.map(word => word.text).join(' '), faults };
}

/** Draws each page centred in an area of `width` by `height` points, as the pager does. */
export function auditPages(pages: MushafPage[], width: number, height: number): PageAudit[] {
  const container = document.body.appendChild(document.createElement('div'));
  container.style.width = `${width}px`;
  const root = createRoot(container);
  const metrics = getMushafMetrics(width - 2 * MUSHAF_PAGE_MARGIN, height);
  const audits = pages.map(page => {
    const layout = layOutMushafPage(page, metrics);
    flushSync(() =>
      root.render(
        <View style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
          <MushafTextBlock layout={layout} selectedVerse={null} onSelect={() => undefined} />
        </View>,
      ),
    );
    return auditRenderedPage(container);
  });
  root.unmount();
  container.remove();
  return audits;
}
