import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { createProfileSchema } from '../../../src/features/accounts/profile';
import { AppError } from '../../../src/features/errors/AppError';
import { createPublicCallable, requireUserId } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';

/** Creates the caller's profile. An existing profile stays unchanged. */
export const createProfile = createPublicCallable(createProfileSchema, (input, request) =>
  commitWithRetry(async batch => {
    const userId = requireUserId(request);
    const profileRef = collections.users().doc(userId);
    const [profile] = await readDocuments(profileRef);
    // A token outlives its account. Deletion removes the Auth user before the profile, so reading
    // them in the opposite order cannot recreate a deleted profile.
    const [account] = (await getAuth().getUsers([{ uid: userId }])).users;
    if (!account?.email) throw new AppError('signedOut');
    if (profile?.data.isDeleting) throw new AppError('profileMissing');
    if (profile) return;

    batch.create(profileRef, {
      ...input,
      email: account.email,
      pushToken: null,
      createdAt: Timestamp.now(),
      isDeleting: false,
    });
  }),
);
