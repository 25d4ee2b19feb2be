import { Timestamp } from 'firebase-admin/firestore';
import { auth, collections } from '../../../dev/testing/admin';
import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { callInProcess } from '../../../dev/testing/callInProcess';
import * as functions from '../../src/index';
import { listGroupIds, readScenarioState } from './readScenarioState';
import { runWithWriteLimit } from './runWithWriteLimit';
import { CALLABLE_CASES, prepareCase, TRIGGER_CASES } from './writeCases';

jest.mock('firebase-functions/logger');

const CASES = [...CALLABLE_CASES, ...TRIGGER_CASES];
const LONG_AGO = Timestamp.fromMillis(0);

/** They write nothing, are tested in emailCodeRestarts.test.ts, or are the recovery itself. */
const FUNCTIONS_WITHOUT_CASE = [
  'getGroupPreview',
  'listRemovedMembers',
  'requestEmailCode',
  'verifyEmailCode',
  'invitePages',
  'resumeInterruptedWork',
];

/** Backdates only this scenario's work, because other tests share the emulator. */
async function backdateMessages({ seriesId }) {
  for (const message of (await collections.outbox().get()).docs) {
    if (message.get('payload.groupId').startsWith(seriesId)) {
      await message.ref.update({ createdAt: LONG_AGO });
    }
  }
}

async function interruptAndRepeat(writeCase, maxWriteCount) {
  const scenario = await prepareCase(writeCase);
  await runWithWriteLimit(() => writeCase.run(scenario), maxWriteCount);
  await Promise.all((await listGroupIds(scenario)).map(assertGroupInvariants));
  await writeCase.run(scenario).catch(error => {
    if (!error.reason || error.reason !== writeCase.repeatReason) throw error;
  });
  await backdateMessages(scenario);
  return scenario;
}

test('every function that writes has a case', () => {
  const names = new Set(CASES.map(({ title }) => title.split(' ')[0]));
  expect([...names, ...FUNCTIONS_WITHOUT_CASE].sort()).toEqual(Object.keys(functions).sort());
});

// No write is a request that never arrived; all writes is a response that was lost.
test.each(CASES)(
  '$title, stopped after any number of writes and repeated, equals one complete run',
  async writeCase => {
    const reference = await prepareCase(writeCase);
    const writeCount = await runWithWriteLimit(() => writeCase.run(reference));
    const expectedState = await readScenarioState(reference);

    const scenarios = await Promise.all(
      Array.from({ length: writeCount + 1 }, (_, limit) => interruptAndRepeat(writeCase, limit)),
    );
    await functions.resumeInterruptedWork.run({});

    expect(writeCount).toBeGreaterThan(0);
    for (const state of await Promise.all(scenarios.map(readScenarioState))) {
      expect(state).toEqual(expectedState);
    }
  },
);

test('an account deletion that stops before its last write finishes without the user', async () => {
  const deletion = {
    prepare: ({ holder }) => auth.createUser({ uid: holder.userId }),
    run: ({ holder }) => callInProcess(holder, 'deleteAccount', {}),
  };
  const [reference, scenario] = await Promise.all([prepareCase(deletion), prepareCase(deletion)]);
  const writeCount = await runWithWriteLimit(() => deletion.run(reference));
  await runWithWriteLimit(() => deletion.run(scenario), writeCount - 1);
  await collections.users().doc(scenario.holder.userId).update({ deletionStartedAt: LONG_AGO });

  await functions.resumeInterruptedWork.run({});

  expect(await readScenarioState(scenario)).toEqual(await readScenarioState(reference));
});
