import type { Phone } from './Phone';

/** Waits until a page log queue has been stored and holds no entry. */
export async function waitUntilSynced(phone: Phone): Promise<void> {
  await phone.page.waitForFunction(() =>
    Object.entries<string>(sessionStorage).some(
      ([key, text]) => key.endsWith('/pageLogQueue') && !text.includes('operationId'),
    ),
  );
}
