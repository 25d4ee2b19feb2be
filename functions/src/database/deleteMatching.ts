import { getFirestore, type Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 400;

/** Deletes every document that `query` matches, a page at a time. */
export async function deleteMatching(query: Query): Promise<void> {
  const { docs } = await query.select().limit(PAGE_SIZE).get();
  if (docs.length === 0) return;
  const batch = getFirestore().batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === PAGE_SIZE) await deleteMatching(query);
}
