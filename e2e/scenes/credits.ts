import { createTestUser } from '../../dev/testing/createTestUser';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

export const runScene: Scene = async capture => {
  const phone = await openPhone({ user: await createTestUser() });
  await phone.press('More', 'tab');
  await phone.press('Sources and credits');
  await capture(phone, 'top');
  await phone.getByText(/^The terms are those published/).scrollIntoViewIfNeeded();
  await capture(phone, 'bottom');
};
