import type { Page } from 'playwright-core';

export type PageAudit = { text: string; faults: string[] };

/**
 * Turns through the mushaf from the open `firstPage` to `lastPage`, and returns the words that each
 * page shows and those that are wrapped, clipped or overlapping. Ink is measured on a canvas.
 */
export function auditMushafPages(
  page: Page,
  firstPage: number,
  lastPage: number,
): Promise<PageAudit[]> {
  // This function runs in the browser, so it can use nothing from this module.
  return page.evaluate(
    async ([first, last]) => {
      type Edges = { left: number; right: number; top: number; bottom: number };
      const TOLERANCE = 0.5;
      const MEASURED_SIZE = 200;
      const canvas = document.createElement('canvas').getContext('2d');
      const pager = document.querySelector('[data-testid=mushaf-pager]');
      const sample = document.querySelector('[data-testid=mushaf-word]');
      if (!canvas || !pager || !sample) throw new Error('The mushaf is not open.');
      canvas.font = `${MEASURED_SIZE}px ${getComputedStyle(sample).fontFamily}`;
      canvas.direction = 'rtl';
      canvas.textAlign = 'left';
      const metricsByText = new Map<string, TextMetrics>();
      const viewport = pager.getBoundingClientRect();
      const range = document.createRange();

      const contains = (outer: Edges, inner: Edges): boolean =>
        inner.left >= outer.left - TOLERANCE &&
        inner.right <= outer.right + TOLERANCE &&
        inner.top >= outer.top - TOLERANCE &&
        inner.bottom <= outer.bottom + TOLERANCE;
      const intersects = (a: Edges, b: Edges): boolean =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE;

      const auditBlock = (block: Element): PageAudit => {
        const faults: string[] = [];
        const elements = block.querySelectorAll<HTMLElement>(
          '[data-testid=mushaf-word], [data-testid=basmala]',
        );
        const words = [...elements].map(element => {
          const text = element.textContent ?? '';
          const metrics = metricsByText.get(text) ?? canvas.measureText(text);
          metricsByText.set(text, metrics);
          range.selectNodeContents(element);
          const advance = range.getBoundingClientRect();
          const box = element.getBoundingClientRect();
          const scale = parseFloat(element.style.fontSize) / MEASURED_SIZE;
          const baseline = advance.top + metrics.fontBoundingBoxAscent * scale;
          const ink = {
            left: advance.left - metrics.actualBoundingBoxLeft * scale,
            right: advance.left + metrics.actualBoundingBoxRight * scale,
            top: baseline - metrics.actualBoundingBoxAscent * scale,
            bottom: baseline + metrics.actualBoundingBoxDescent * scale,
          };
          if (box.height > parseFloat(element.style.lineHeight) + 1) faults.push(`wrapped: ${text}`);
          if (!contains(box, ink) || !contains(viewport, ink)) faults.push(`clipped: ${text}`);
          const isBasmala = element.dataset.testid === 'basmala';
          return { text, advance, ink, lineTop: element.style.top, isBasmala };
        });
        words.forEach((word, index) => {
          const isOverlapping = words
            .slice(index + 1)
            .some(later =>
              later.lineTop === word.lineTop
                ? later.advance.right > word.advance.left + TOLERANCE
                : intersects(word.ink, later.ink),
            );
          if (isOverlapping) faults.push(`overlapping: ${word.text}`);
        });
        const text = words.flatMap(word => (word.isBasmala ? [] : word.text)).join(' ');
        return { text, faults };
      };

      const audits: PageAudit[] = [];
      for (let number = first; number <= last; number++) {
        let block: Element | null = null;
        while (!block || !contains(viewport, block.getBoundingClientRect())) {
          await new Promise(resolve => setTimeout(resolve));
          block = document.querySelector(`[data-testid=mushaf-page-${number}]`);
        }
        audits.push(auditBlock(block));
        if (number < last) document.querySelector<HTMLElement>('[aria-label="Next page"]')?.click();
      }
      return audits;
    },
    [firstPage, lastPage] as const,
  );
}
