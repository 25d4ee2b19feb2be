import { z } from 'zod';
import { createPublicCallable, requireUserId } from '../callables/createCallable';
import { deleteAccountData } from './deleteAccountData';

/** Accepts a marked or missing profile, unlike other callables, so that it can be repeated. */
export const deleteAccount = createPublicCallable(z.object({}).nullish(), (_, request) =>
  deleteAccountData(requireUserId(request)),
);
