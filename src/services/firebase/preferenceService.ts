import { collection, doc, documentId, query, setDoc, where } from 'firebase/firestore';
import type { PreferenceService } from '../preferences';
import type { FirebaseClient } from './client';
import { awaitRequest } from './errors';
import { watchQuery } from './snapshots';

export function createPreferenceService({ firestore }: FirebaseClient): PreferenceService {
  return {
    // A query, because a listener on a missing document records its absence at every snapshot time.
    // The SDK then discards a creation that the emulator reports after another listener's change.
    watchPreference: (userId, name, observer) =>
      watchQuery<object>(
        query(
          collection(firestore, 'users', userId, 'preferences'),
          where(documentId(), '==', name),
        ),
        { next: ([value]) => observer.next(value ?? null), error: observer.error },
      ),
    savePreference: (userId, name, value) =>
      awaitRequest(setDoc(doc(firestore, 'users', userId, 'preferences', name), value)),
  };
}
