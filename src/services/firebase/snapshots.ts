import {
  onSnapshot,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { Observer, Unsubscribe } from '../subscription';
import { toAppError } from './errors';

// Firestore's cache is in memory and starts empty, so a snapshot from it must not replace the
// stored copy. The watchers skip those; metadata changes report when the server has confirmed.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Returns the document's fields with its `id`, and top-level Timestamps as epoch milliseconds. */
export function readDocument<T>(snapshot: DocumentSnapshot): T {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {});
  const converted = fields.map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(converted), id: snapshot.id };
}

/** Reports null while the document does not exist. */
export function watchDocument<T>(
  reference: DocumentReference,
  observer: Observer<T | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next: snapshot => {
      if (snapshot.metadata.fromCache) return;
      observer.next(snapshot.exists() ? readDocument<T>(snapshot) : null);
    },
    error: error => observer.error(toAppError(error)),
  });
}

/** Converts only the changed documents, so one page log costs the same in a group of any size. */
export function watchQuery<T>(query: Query, observer: Observer<T[]>): Unsubscribe {
  const values: T[] = [];
  return onSnapshot(query, LISTEN_OPTIONS, {
    next: snapshot => {
      for (const change of snapshot.docChanges()) {
        if (change.type !== 'added') values.splice(change.oldIndex, 1);
        if (change.type !== 'removed') values.splice(change.newIndex, 0, readDocument(change.doc));
      }
      if (!snapshot.metadata.fromCache) observer.next([...values]);
    },
    error: error => observer.error(toAppError(error)),
  });
}
