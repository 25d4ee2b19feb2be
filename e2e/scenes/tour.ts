import { createTestUser } from '../../dev/testing/createTestUser';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

const STEP_COUNT = 5;

export const runScene: Scene = async capture => {
  const phone = await openPhone({ user: await createTestUser() });
  await phone.openLink('halqa://tour');
  for (let step = 1; step <= STEP_COUNT; step++) {
    await phone.waitForControl(`Step ${step} of ${STEP_COUNT}`, 'img');
    await capture(phone, `step-${step}`);
    await phone.press(step < STEP_COUNT ? 'Next' : 'Get started');
  }
};
