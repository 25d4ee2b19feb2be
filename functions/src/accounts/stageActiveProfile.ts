import type { WriteBatch } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/errors/AppError';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';

/** Makes `batch` fail if account deletion starts before it commits. The write changes no value. */
export async function stageActiveProfile(batch: WriteBatch, userId: string): Promise<void> {
  const [profile] = await readDocuments(collections.users().doc(userId));
  if (!profile || profile.data.isDeleting) throw new AppError('profileMissing');
  batch.update(profile.ref, { isDeleting: false }, profile.precondition);
}
