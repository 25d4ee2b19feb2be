import { doc, setDoc } from 'firebase/firestore';
import type { PreferenceService } from '../preferences';
import type { FirebaseClient } from './client';
import { awaitRequest } from './errors';
import { watchDocument } from './snapshots';

export function createPreferenceService({ firestore }: FirebaseClient): PreferenceService {
  return {
    watchPreference: (userId, name, observer) =>
      watchDocument(doc(firestore, 'users', userId, 'preferences', name), observer),
    savePreference: (userId, name, value) =>
      awaitRequest(setDoc(doc(firestore, 'users', userId, 'preferences', name), value)),
  };
}
