import {
  getFirestore,
  type DocumentReference,
  type DocumentSnapshot,
  type Precondition,
  type Query,
} from 'firebase-admin/firestore';

/** An existing document as it was read. */
export type Loaded<T> = {
  id: string;
  ref: DocumentReference;
  data: T;
  /** Fails a write if the document has changed since the read. */
  precondition: Precondition;
};

type LoadedList<References> = {
  [Index in keyof References]: References[Index] extends DocumentReference<infer T>
    ? Loaded<T> | null
    : never;
};

function toLoaded<T>(snapshot: DocumentSnapshot<T>): Loaded<T> | null {
  const data = snapshot.data();
  if (!data) return null;
  return {
    id: snapshot.id,
    ref: snapshot.ref as DocumentReference,
    data,
    precondition: { lastUpdateTime: snapshot.updateTime },
  };
}

/** Reads `references` in one request, without locks. A missing document is null. */
export async function readDocuments<References extends DocumentReference[]>(
  ...references: References
): Promise<LoadedList<References>> {
  const snapshots = await getFirestore().getAll(...references);
  return snapshots.map(toLoaded) as LoadedList<References>;
}

/** Reads the documents that `query` matches, without locks. */
export async function readQuery<T>(query: Query<T>): Promise<Loaded<T>[]> {
  return (await query.get()).docs.flatMap(snapshot => toLoaded(snapshot) ?? []);
}
