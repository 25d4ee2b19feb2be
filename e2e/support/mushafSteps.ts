import type { Phone } from './Phone';

/** Resolves to each word that the highlight covers on screen, once there are `wordCount`. */
export function recordMushafHighlight(phone: Phone, wordCount: number): Promise<string[]> {
  return phone.page.evaluate(async count => {
    const words: string[] = [];
    while (words.length < count) {
      await new Promise(requestAnimationFrame);
      if (!window.halqa.highlight.getState().highlight?.words) continue;
      const box = document.querySelector('[data-testid=mushaf-highlight]')?.getBoundingClientRect();
      if (!box || box.left < 0 || box.right > innerWidth) continue;
      const text = [...document.querySelectorAll('[data-testid=mushaf-word]')]
        .filter(word => {
          const { x, y, width, height } = word.getBoundingClientRect();
          const [centerX, centerY] = [x + width / 2, y + height / 2];
          return (
            box.left < centerX && centerX < box.right && box.top < centerY && centerY < box.bottom
          );
        })
        .map(word => word.textContent)
        .join(' ');
      if (text !== words.at(-1)) words.push(text);
    }
    return words;
  }, wordCount);
}

const PINCH_CENTER = { x: 195, y: 400 };
const PINCH_STEP_COUNT = 12;

/** Moves two fingers from `startDistance` points apart to `endDistance`. */
export async function pinchPage(
  phone: Phone,
  startDistance: number,
  endDistance: number,
): Promise<void> {
  const devTools = await phone.page.context().newCDPSession(phone.page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const radius = (startDistance + ((endDistance - startDistance) * step) / PINCH_STEP_COUNT) / 2;
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({
        id,
        x: PINCH_CENTER.x,
        y: PINCH_CENTER.y + offset,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
