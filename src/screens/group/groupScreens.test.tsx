import '../../../dev/testing/mockNativeLibraries';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../dev/fakes/network';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import {
  createTestServices,
  findButton,
  openLink,
  resetLinks,
} from '../../../dev/testing/nativeApp';
import { App } from '../../app/App';
import { toLocalDate } from '../../features/dates/calendarDate';
import { useSettingsStore } from '../../store/settingsStore';

let services;

/** Presses the last button named `name`, which is the one in a sheet if there are two. */
async function press(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

async function openHome() {
  render(<App services={services} />);
  await findButton('Sign in');
  await act(() => services.auth.signIn());
  await findButton('Home');
}

async function openGroup() {
  await openHome();
  openLink('groups/family');
}

/** Passes each snapshot of the group service's `methodName` through `change`. */
function changeSnapshots(methodName, change) {
  const watch = services.groups[methodName];
  services.groups[methodName] = (...parameters) => {
    const observer = parameters.pop();
    return watch(...parameters, { next: snapshot => observer.next(change(snapshot)) });
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) });
  resetLinks();
  useSettingsStore.setState({ language: 'en', minFontScale: 0 });
  services = {
    ...createTestServices(),
    network: createFakeNetwork(),
    storage: createMemoryStorage(),
  };
});

test('a part on Home opens without a copy of its group', async () => {
  services.groups.watchGroup = services.groups.watchUnits = () => () => undefined;
  await openHome();

  await press(/^YOUR PART/i);

  expect(await findButton('Read page 1')).toBeTruthy();
});

test('a part on Home names its round', async () => {
  changeSnapshots('watchMyGroups', ([group]) => [{ ...group, roundNumber: 2 }]);
  await openHome();
  expect(await findButton(/^YOUR PART · ROUND 2/i)).toBeTruthy();
});

test('Home lists a group that was completed today', async () => {
  const completion = { status: 'completed', completedAt: Date.now() };
  changeSnapshots('watchMyGroups', ([group]) => [{ ...group, ...completion }]);
  await openHome();
  expect(await findButton(/Completed 11 January/)).toBeTruthy();
});

test('in large text, the greeting on Home omits the name', async () => {
  useSettingsStore.setState({ minFontScale: 1.6 });
  await openHome();
  expect(await screen.findByText('Assalamu alaikum')).toBeTruthy();
});

test('Undo after "I finished all of it" restores the pages read', async () => {
  await openGroup();
  await press(/^Juz 1,/);
  act(() => services.network.setOnline(false));
  await press('+1 page');
  await press('+1 page');
  await press('I finished all of it');

  await press('Undo');

  expect(await findButton('2 of 21 pages')).toBeTruthy();
});

test('releasing a part that shows no page read keeps pages that arrive meanwhile', async () => {
  services.groups.releaseUnit = jest.fn(async () => ({ units: [] }));
  await openGroup();
  await press(/^Juz 1,/);

  await press('Release');
  await screen.findByText('Release this part?');
  await press('Release');

  expect(services.groups.releaseUnit.mock.calls[0][0].keepPagesRead).toBe(true);
});

describe('a part of another member', () => {
  const HASAN = { userId: 'hasan', displayName: 'Hasan', role: 'member' };

  beforeEach(() => {
    const holding = { holderId: 'hasan', holderName: 'Hasan', status: 'taken', pagesRead: 17 };
    services.groups.listRemovedMembers = async () => [];
    changeSnapshots('watchMembers', ([creator]) => [creator, { ...creator, ...HASAN }]);
    changeSnapshots('watchUnits', units =>
      units.map(unit => (unit.index === 2 ? { ...unit, ...holding } : unit)),
    );
  });

  async function openRemoval() {
    await openGroup();
    for (const name of ['1 member', /Hasan/, 'Remove from the group']) await press(name);
  }

  test('a release names the pages that it can lose', async () => {
    await openGroup();
    for (const name of [/^Juz 2,/, 'Options: Juz 2', 'Release']) await press(name);
    expect(screen.getByText(/pages read \(17\) no longer count/)).toBeTruthy();
  });

  test('a removal names the pages that it loses', async () => {
    await openRemoval();
    expect(screen.getByText(/unfinished parts \(17\) no longer count/)).toBeTruthy();
  });

  test('a removal names its effect on another active round', async () => {
    changeSnapshots('watchMyGroups', ([group]) => [
      { ...group, id: 'next', roundNumber: 2 },
      group,
    ]);
    await openRemoval();
    expect(screen.getByText(/also leave the other active rounds/)).toBeTruthy();
  });

  test('a removal keeps the part if its reader finishes it meanwhile', async () => {
    services.groups.removeMember = jest.fn(async () => undefined);
    await openRemoval();

    await press('Remove from the group');

    expect(services.groups.removeMember.mock.calls[0][0].keepFinishedUnits).toBe(true);
  });
});

test('the date picker of an overdue group opens on a date that can be saved', async () => {
  changeSnapshots('watchGroup', group => ({ ...group, dueDate: '2027-01-08' }));
  await openGroup();
  await press('Group options');
  await press('Edit group');

  await press(/^Due date/);

  expect(toLocalDate(screen.UNSAFE_getByType('DatePicker').props.date)).toBe('2027-01-18');
});

test('offline, a completion that the stored group predates says why it cannot open', async () => {
  await openGroup();
  await findButton(/^Juz 1,/);
  act(() => services.network.setOnline(false));

  openLink('groups/family/completion');

  expect(await findButton('Try again')).toBeTruthy();
});

describe('a slow call that ends after the user has opened another screen', () => {
  const takenUnit = { groupId: 'family', id: '2', index: 2, startPage: 22, endPage: 41 };

  test.each([
    ['deleteGroup', ['Group options', 'Delete group', 'Delete group'], undefined],
    ['takeNextFreeUnit', ['Give me the next free juz'], { units: [takenUnit] }],
  ])('%s leaves that screen open', async (methodName, buttonNames, result) => {
    let respond;
    services.groups[methodName] = () => new Promise(resolve => (respond = resolve));
    changeSnapshots('watchUnits', units => units.filter(unit => unit.status === 'free'));
    await openGroup();
    for (const name of buttonNames) await press(name);
    openLink('inbox');
    await screen.findByText('Nothing new');

    await act(async () => respond(result));

    expect(screen.getByText('Nothing new')).toBeTruthy();
  });
});
