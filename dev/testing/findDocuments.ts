import { firestore } from './admin';

/** Every collection id of docs/data.md. */
const COLLECTION_IDS =
  `users preferences habits notifications joinedSeries groups members units series
  bans inviteCodes readingLogs feedback rateLimits emailCodes outbox reports`.split(/\s+/);

/** Scans the whole database and returns the paths of documents whose path or data has any of `texts`. */
export async function findDocumentsContaining(...texts: string[]): Promise<string[]> {
  const snapshots = await Promise.all(
    COLLECTION_IDS.map(collectionId => firestore.collectionGroup(collectionId).get()),
  );
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(document => {
      const content = document.ref.path + JSON.stringify(document.data());
      return texts.some(text => content.includes(text));
    })
    .map(document => document.ref.path);
}
