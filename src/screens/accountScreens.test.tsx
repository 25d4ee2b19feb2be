import '../../dev/testing/mockNativeLibraries';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createTestServices, findButton, openLink, resetLinks } from '../../dev/testing/nativeApp';
import { App } from '../app/App';
import { useBlockedUsersStore } from '../store/blockedUsersStore';

const PUBLIC_GROUP = {
  id: 'mosque',
  title: 'Mosque hatim',
  description: '',
  type: 'quran',
  splitMode: 'juz',
  status: 'active',
  creatorId: 'imam',
  creatorName: 'Imam',
  dueDate: null,
  memberCount: 1,
  totalPages: 604,
  pagesRead: 0,
  pagesReadByIndex: {},
  freeUnitCount: 30,
};

const NOTIFICATION = {
  id: 'first',
  type: 'roundStarted',
  groupId: 'family',
  groupTitle: 'Family hatim',
  groupType: 'quran',
  createdAt: 0,
  readAt: null,
};

let services;

const press = async name => fireEvent.press(await findButton(name));
const fill = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const runPendingTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));
const createPage = (groups, nextPage) => ({
  groups,
  loadNextPage: nextPage ? async () => nextPage : null,
});

/** Makes `service[methodName]` stay pending, and returns a function that resolves it. */
function holdResponse(service, methodName) {
  let resolveResponse;
  service[methodName] = () => new Promise(resolve => (resolveResponse = resolve));
  return result => {
    resolveResponse(result);
    return runPendingTimers();
  };
}

async function launchApp() {
  render(<App services={services} />);
  await findButton('Sign in');
}

async function openGroupsTab() {
  await launchApp();
  await act(() => services.auth.signIn());
  await press('Groups');
}

/** Opens the inbox, and returns a function that delivers a snapshot to it. */
async function openInbox() {
  let observer;
  services.inbox.watchNotifications = (_userId, newObserver) => {
    observer = newObserver;
    return () => undefined;
  };
  await openGroupsTab();
  openLink('inbox');
  await runPendingTimers();
  return notifications => {
    act(() => void observer.next(notifications));
    return runPendingTimers();
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetLinks();
  services = createTestServices();
});

describe('a response that arrives after Back', () => {
  async function pressAndGoBack(name) {
    await press(name);
    await runPendingTimers();
    await press('Back');
  }

  test('to a join leaves the tabs in place', async () => {
    services.groups.getGroupPreview = async () => PUBLIC_GROUP;
    const respond = holdResponse(services.groups, 'joinGroup');
    await openGroupsTab();
    openLink('join/ABCD2345');
    await pressAndGoBack('Join');

    await respond({ groupId: 'family' });

    expect(await findButton('New group')).toBeTruthy();
  });

  test('to an invite code lookup leaves the tabs in place', async () => {
    const respond = holdResponse(services.groups, 'getGroupPreview');
    await openGroupsTab();
    await press('Enter a code');
    fill('Invite code', 'ABCD2345');
    await pressAndGoBack('Find the group');

    await respond(PUBLIC_GROUP);

    expect(await findButton('New group')).toBeTruthy();
  });

  test('to an e-mail code request leaves the password form on top', async () => {
    const respond = holdResponse(services.auth, 'requestEmailCode');
    await launchApp();
    await press('Sign in');
    fill('E-mail address', 'reader@example.com');
    await press('Sign in with an e-mailed code');
    await pressAndGoBack('Send the code');

    await respond();

    expect(screen.queryByText('Enter your code')).toBeNull();
  });
});

describe('Discover', () => {
  test('lists the groups that follow whole pages of a blocked creator', async () => {
    const spam = [{ ...PUBLIC_GROUP, id: 'spam', title: 'Spam', creatorId: 'spammer' }];
    services.discover.searchGroups = async () =>
      createPage(spam, createPage(spam, createPage([PUBLIC_GROUP])));
    await openGroupsTab();
    act(() => useBlockedUsersStore.setState({ userIds: ['spammer'] }));

    await press('Discover');

    expect(await screen.findByText('Mosque hatim')).toBeTruthy();
  });

  test('does not report an empty result while a cleared search reloads', async () => {
    await openGroupsTab();
    await press('Discover');
    await runPendingTimers();
    fill('Search public groups', 'no such title');
    await runPendingTimers();
    holdResponse(services.discover, 'searchGroups');

    await press('Clear');
    await runPendingTimers();

    expect(screen.queryByText(/No public groups yet|No group found/)).toBeNull();
  });
});

describe('the inbox', () => {
  test('marks a notification that arrives behind another screen only when it is seen', async () => {
    services.inbox.markAsRead = jest.fn(async () => undefined);
    const deliver = await openInbox();
    openLink('groups/family');

    await deliver([NOTIFICATION]);
    expect(services.inbox.markAsRead).not.toHaveBeenCalled();

    await press('Back');
    expect(services.inbox.markAsRead).toHaveBeenCalledWith('reader', ['first']);
  });

  test('shows a removal as text, because it leads to no screen', async () => {
    const deliver = await openInbox();

    await deliver([{ ...NOTIFICATION, type: 'removedFromGroup' }]);

    expect(screen.getByText('You were removed from this group')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /You were removed/ })).toBeNull();
  });
});

test('signing out while offline names the changes that will be lost', async () => {
  services.network = { isOnline: () => false, subscribe: () => () => undefined };
  await openGroupsTab();
  await press('More');

  await press('Sign out');

  expect(await screen.findByText(/bookmarks.*will be lost.*Connect to the internet/)).toBeTruthy();
});
