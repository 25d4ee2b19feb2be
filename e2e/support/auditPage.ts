import type { Page } from 'playwright-core';

/** Returns the unlabelled controls, small targets and horizontal overflow on the visible screen. */
export function auditPage(page: Page): Promise<string[]> {
  // This function runs in the browser, so it can use nothing from this module.
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 43.5;
    const CONTROLS =
      'input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]';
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

      const hasOwnText = [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);
      if (hasOwnText && (box.left < -1 || box.right > innerWidth + 1)) {
        let scroller = element.parentElement;
        while (scroller && !/auto|scroll/.test(getComputedStyle(scroller).overflowX))
          scroller = scroller.parentElement;
        if (!scroller) faults.push(`Text "${name}" overflows the screen horizontally.`);
      }
    }
    return faults;
  });
}
