import { Query } from 'firebase-admin/firestore';
import { deleteApp, getApps } from 'firebase/app';
import {
  _internalQueryToProtoQueryTarget,
  DocumentReference,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';
import { collections, firestore } from '../../../dev/testing/admin';
import { createClient } from '../../../dev/testing/signInClient';
import { finishStaleDeletions } from '../../src/accounts/deleteAccountData';
import { deliverStaleMessages } from '../../src/push/deliverStaleMessages';
import { CALLABLE_CASES, prepareCase, TRIGGER_CASES } from '../faults/writeCases';
import { hasIndex } from './hasIndex';

// The emulator answers any query, so these tests record the queries and check them by rule.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
  getDocsFromServer: jest.fn(async () => ({ docs: [] })),
}));
jest.mock('firebase-functions/logger');

const toStructuredQuery = query => query.toProto().structuredQuery;

function expectIndexes(structuredQueries) {
  expect(structuredQueries.length).toBeGreaterThan(0);
  expect(structuredQueries.filter(query => !hasIndex(query))).toEqual([]);
}

afterAll(() => Promise.all(getApps().map(deleteApp)));

test.each([
  ['a filter with a sort', collections.groups().where('title', '==', '').orderBy('createdAt')],
  ['the wrong direction', collections.groups().where('seriesId', '==', '').orderBy('roundNumber')],
  ['a collection group', firestore.collectionGroup('units').where('status', '==', 'free')],
  ['an exempt field', collections.groups().where('pagesReadByIndex.one', '==', 1)],
])('the check finds no index for %s', (_, query) => {
  expect(hasIndex(toStructuredQuery(query))).toBe(false);
});

test('every query of the functions has an index', async () => {
  const cases = [...CALLABLE_CASES, ...TRIGGER_CASES];
  const scenarios = await Promise.all(cases.map(prepareCase));
  const spies = ['get', 'count'].map(name => jest.spyOn(Query.prototype, name));

  await Promise.all(cases.map((writeCase, index) => writeCase.run(scenarios[index])));
  await Promise.all([deliverStaleMessages, finishStaleDeletions].map(run => run(new Date(0))));

  expectIndexes(spies.flatMap(spy => spy.mock.contexts).map(toStructuredQuery));
});

test('every query of the app has an index', async () => {
  const services = createClient();
  // The SDK can serialize a query only once its network layer has started.
  await services.reconnect();
  const watchers = Object.values(services)
    .flatMap(Object.entries)
    .filter(([name]) => name.startsWith('watch') && name !== 'watchAccount');
  for (const [name, watch] of watchers) watch('id', name === 'watchMembers' ? 50 : 'id', {});
  await Promise.all(['', 'ramadan hatim'].map(services.discover.searchGroups));

  const queries = [...onSnapshot.mock.calls, ...getDocsFromServer.mock.calls]
    .map(([source]) => source)
    .filter(source => !(source instanceof DocumentReference));
  expectIndexes(queries.map(query => _internalQueryToProtoQueryTarget(query).structuredQuery));
});
