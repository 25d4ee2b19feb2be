import type { Phone } from './Phone';

/** Scrolls the last element with `text` to the top of its screen. */
export async function scrollTo(phone: Phone, text: string | RegExp): Promise<void> {
  await phone
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}
