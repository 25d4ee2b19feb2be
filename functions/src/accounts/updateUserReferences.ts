import type { Query } from 'firebase-admin/firestore';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { runInChunks } from '../database/runInChunks';

/** Documents that name a user in `idField`. */
export type UserReferences = { query: Query; idField: string };

/** Applies `changes` to each document that still names `userId` and for which `isStale` holds. */
export async function updateUserReferences(
  { query, idField }: UserReferences,
  userId: string,
  changes: Record<string, unknown>,
  isStale: (data: Record<string, unknown>) => boolean = () => true,
): Promise<void> {
  await runInChunks((await query.select().get()).docs, ({ ref }) =>
    commitWithRetry(async batch => {
      const [document] = await readDocuments(ref);
      if (document?.data[idField] !== userId || !isStale(document.data)) return;
      batch.update(ref, changes, document.precondition);
    }),
  );
}
