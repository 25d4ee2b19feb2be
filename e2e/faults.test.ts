import { collections, ports } from '../dev/testing/admin';
import { getJuzUnitId } from '../dev/testing/createTestGroup';
import { readAll, readGroup } from '../dev/testing/readState';
import { waitUntil } from '../dev/testing/waitUntil';
import { createFamilyWithJuz5, openJuzAs } from './support/groupSteps';
import { openPhone } from './support/openPhone';
import { waitUntilSynced } from './support/queueSteps';

const ADD_PAGE = 'Log one page: Juz 5';

async function openHomeAs(user) {
  const phone = await openPhone({ user });
  await phone.waitForControl(ADD_PAGE);
  return phone;
}

test('20 taps offline survive a kill and reach the server as 20 pages in at most two calls', async () => {
  const { member, groupId } = await createFamilyWithJuz5();
  const phone = await openJuzAs(member, 5);
  const calls = [];
  phone.page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith('/logPages')) calls.push(request);
  });

  await phone.setOffline(true);
  for (let tap = 0; tap < 20; tap++) await phone.press('+1 page');
  await phone.restart();
  await phone.press(/^Family hatim/);
  await phone.waitForControl('Juz 5, Done, Hasan, Pending');
  await phone.setOffline(false);
  await phone.waitForControl('Juz 5, Done, Hasan');
  await waitUntilSynced(phone);

  expect((await readGroup(groupId)).pagesRead).toBe(20);
  expect(calls.length).toBeLessThanOrEqual(2);
});

test('a page whose response is lost is sent again and counted once', async () => {
  const { member, groupId } = await createFamilyWithJuz5();
  const phone = await openHomeAs(member);
  await phone.page.route('**/logPages', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await phone.press(ADD_PAGE);
  await waitUntilSynced(phone);

  await phone.waitForText('1 of 20 pages');
  expect((await readGroup(groupId)).pagesRead).toBe(1);
});

test.each([
  ['the functions are restarting', 503, 'UNAVAILABLE'],
  ['the token has expired', 401, 'UNAUTHENTICATED'],
])('a page is kept and sent again when %s', async (_, httpStatus, status) => {
  const { member, groupId } = await createFamilyWithJuz5();
  const phone = await openHomeAs(member);
  await phone.page.route(
    '**/logPages',
    route => route.fulfill({ status: httpStatus, json: { error: { status } } }),
    { times: 1 },
  );

  await phone.press(ADD_PAGE);
  await waitUntilSynced(phone);

  expect((await readGroup(groupId)).pagesRead).toBe(1);
});

test('pages logged offline for a part that was released meanwhile still count for the reader', async () => {
  const { member, groupId } = await createFamilyWithJuz5();
  const phone = await openHomeAs(member);
  await phone.setOffline(true);
  await phone.press(ADD_PAGE);
  await member.call('releaseUnit', { groupId, unitId: getJuzUnitId(5) });

  await phone.setOffline(false);
  await phone.waitForText(/This part is no longer yours/);
  await waitUntilSynced(phone);

  const logs = await readAll(collections.readingLogs().where('userId', '==', member.userId));
  expect(logs).toMatchObject([{ unitId: null, pages: 1 }]);
});

test('Home stops showing the count of a part that was released after a tap', async () => {
  const { member, groupId } = await createFamilyWithJuz5();
  const phone = await openHomeAs(member);
  await phone.press(ADD_PAGE);
  await waitUntilSynced(phone);

  await member.call('releaseUnit', { groupId, unitId: getJuzUnitId(5) });

  await phone.waitForText('No longer open');
  expect(await phone.getByText('1 of 20 pages').count()).toBe(0);
});

test('the pages of two phones on one account add up', async () => {
  const { member } = await createFamilyWithJuz5();
  const [offlinePhone, onlinePhone] = await Promise.all([openHomeAs(member), openHomeAs(member)]);
  await offlinePhone.setOffline(true);

  await offlinePhone.press(ADD_PAGE);
  await onlinePhone.press(ADD_PAGE);
  await offlinePhone.setOffline(false);

  await offlinePhone.waitForText('2 of 20 pages');
  await onlinePhone.waitForText('2 of 20 pages');
});

test('after a forced sign-out, unsent pages wait for their own account', async () => {
  const { member, creator, groupId } = await createFamilyWithJuz5();
  const phone = await openHomeAs(member);
  await phone.setOffline(true);
  await phone.press(ADD_PAGE);
  const forceSignOut = () => phone.page.evaluate(() => window.halqa.services.auth.signOut());

  await forceSignOut();
  await phone.setOffline(false);
  await phone.signIn(creator);
  await phone.waitForText('0%');
  await forceSignOut();
  await phone.signIn(member);
  await waitUntilSynced(phone);

  expect((await readGroup(groupId)).pagesRead).toBe(1);
});

test('the app starts when every stored value is damaged', async () => {
  const phone = await openHomeAs((await createFamilyWithJuz5(7)).member);
  await phone.page.addInitScript(() => {
    const appKeys = Object.keys(sessionStorage).filter(key => !/^(firebase|phone$)/.test(key));
    appKeys.forEach(key => sessionStorage.setItem(key, '{"version":1,"val'));
  });

  await phone.restart();

  await phone.waitForText('7 of 20 pages');
});

test('with a damaged queue the user is told, and the intact page reaches the server', async () => {
  const { member, groupId } = await createFamilyWithJuz5();
  const phone = await openHomeAs(member);
  await phone.setOffline(true);
  await phone.press(ADD_PAGE);
  await phone.page.evaluate(() => {
    const key = Object.keys(sessionStorage).find(name => name.endsWith('/pageLogQueue'));
    sessionStorage.setItem(key, `${sessionStorage.getItem(key)}\n{"version":1,"val`);
  });

  await phone.restart();
  await phone.waitForText(/^Some pages that you logged offline couldn’t be recovered/);
  await phone.setOffline(false);
  await waitUntilSynced(phone);

  expect((await readGroup(groupId)).pagesRead).toBe(1);
});

test('a take whose response is lost still shows the juz as the user’s', async () => {
  const phone = await openJuzAs((await createFamilyWithJuz5()).member, 7);
  await phone.page.route('**/takeUnit', route => route.fetch().then(() => route.abort()));
  const lostResponse = phone.page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/takeUnit'),
  );

  await phone.press('Take: Juz 7');
  await lostResponse;

  await phone.waitForControl('+1 page');
});

test('with full storage the user is told, and the page still reaches the server', async () => {
  const { member, groupId } = await createFamilyWithJuz5();
  const phone = await openHomeAs(member);
  await phone.page.evaluate(() => {
    window.halqa.services.storage.setItem = () => Promise.reject(new Error('The disk is full.'));
  });

  await phone.press(ADD_PAGE);

  await phone.waitForText(/couldn’t save on this phone/);
  await waitUntil(async () => (await readGroup(groupId)).pagesRead === 1);
});

test('Home shows the stored parts while no request finishes', async () => {
  const phone = await openHomeAs((await createFamilyWithJuz5(7)).member);
  await phone.page.route(
    new RegExp(`:(${ports.auth}|${ports.firestore}|${ports.functions})/`),
    () => undefined,
  );

  await phone.restart();

  await phone.getByText('7 of 20 pages').waitFor({ timeout: 15_000 });
});
