import { createTestUser } from '../dev/testing/createTestUser';
import { ISTANBUL } from '../dev/testing/sampleLocations';
import { openPhone } from './support/openPhone';
import { openSearchResult, waitForTopVerse } from './support/readerSteps';
import { storePrayerLocation } from './support/storePrayerLocation';

const THURSDAY_NOON = Date.UTC(2027, 0, 14, 12);
const FRIDAY_NOON = Date.UTC(2027, 0, 15, 12);

/** Runs in the page. It marks the first frame that shows the tabs. */
function markFirstScreen() {
  const observer = new MutationObserver(() => {
    if (!document.querySelector('[role=tablist]')) return;
    observer.disconnect();
    requestAnimationFrame(() => performance.mark('firstScreen'));
  });
  observer.observe(document, { childList: true, subtree: true });
}

/** Returns a phone that has just restarted, with a prayer location and a reading position. */
async function restartUsedPhone(now) {
  const phone = await openPhone({ user: await createTestUser(), now, timeZone: 'Europe/Istanbul' });
  await openSearchResult(phone, '2:255', /^Al-Baqarah 2:255/);
  await waitForTopVerse(phone, '2:255');
  await phone.page.addInitScript(markFirstScreen);
  await storePrayerLocation(phone, ISTANBUL);
  await phone.waitForText('Al-Baqarah 2:255');
  await phone.page.waitForFunction(() => performance.getEntriesByName('firstScreen').length > 0);
  return phone;
}

/** Returns the content files that have been read, apart from prayer tables. */
const listContentReads = phone =>
  phone.page.evaluate(() => {
    const [firstScreen] = performance.getEntriesByName('firstScreen');
    return performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.includes('/content/') && !name.includes('/content/diyanet/'))
      .map(({ name, startTime }) => ({ name, isEarly: startTime < firstScreen.startTime }));
  });

test('Home and the Quran tab read no content file but prayer times', async () => {
  const phone = await restartUsedPhone(THURSDAY_NOON);

  await phone.press('Quran', 'tab');
  await phone.waitForControl('Continue reading');

  expect(await listContentReads(phone)).toEqual([]);
});

test('on a Friday, the quoted verse is read only after the first screen', async () => {
  const phone = await restartUsedPhone(FRIDAY_NOON);

  await phone.page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/content/quran/')),
  );

  const reads = await listContentReads(phone);
  expect(reads).not.toEqual([]);
  expect(reads.filter(({ isEarly }) => isEarly)).toEqual([]);
});
