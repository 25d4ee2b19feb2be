import type { Page } from 'playwright-core';

/** Returns the visible screen's unlabelled controls, small targets, overflow and broken words. */
export function auditPage(page: Page): Promise<string[]> {
  // This function runs in the browser, so it can use nothing from this module.
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 43.5;
    const CONTROLS =
      'input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]';
    /** Latin or Arabic letters between spaces or punctuation, so not part of an address or code. */
    const LONG_WORD = /(?<!\S)[\p{sc=Latin}\p{sc=Arabic}\p{M}]{6,}(?=[.,:!?]?(\s|$))/gu;
    const faults: string[] = [];

    for (const element of document.querySelectorAll<HTMLElement>(
      'body div, button, input, textarea, h1',
    )) {
      if (element.closest('[aria-hidden=true]') || !element.checkVisibility()) continue;
      const name = element.ariaLabel ?? element.textContent?.trim().slice(0, 40);
      const box = element.getBoundingClientRect();

      if (element.matches(CONTROLS)) {
        if (!name) faults.push(`Unlabelled control: ${element.outerHTML.slice(0, 120)}`);
        if (Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE) {
          faults.push(`Target "${name}" is ${element.offsetWidth}×${element.offsetHeight}.`);
        }
      }

      const textNodes = [...element.childNodes].filter(node => node instanceof Text);
      for (const node of textNodes) {
        for (const { 0: word, index } of node.data.matchAll(LONG_WORD)) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set([...range.getClientRects()].map(line => Math.round(line.top)));
          if (lineTops.size > 1) faults.push(`Word "${word}" is broken across lines.`);
        }
      }

      if (textNodes.length > 0 && (box.left < -1 || box.right > innerWidth + 1)) {
        let scroller = element.parentElement;
        while (scroller && !/auto|scroll/.test(getComputedStyle(scroller).overflowX))
          scroller = scroller.parentElement;
        if (!scroller) faults.push(`Text "${name}" overflows the screen horizontally.`);
      }
    }
    return faults;
  });
}
