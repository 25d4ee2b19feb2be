import { addDoc, collection, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import type { ProfileService } from '../accounts';
import type { FirebaseClient } from './client';
import { awaitRequest } from './errors';
import { watchDocument } from './snapshots';

export function createProfileService({ firestore, callFunction }: FirebaseClient): ProfileService {
  return {
    watchProfile: (userId, observer) => watchDocument(doc(firestore, 'users', userId), observer),
    createProfile: input => callFunction('createProfile', input),
    updateProfile: (userId, changes) =>
      awaitRequest(updateDoc(doc(firestore, 'users', userId), changes)),
    sendFeedback: async (userId, text) => {
      const feedback = { userId, text, createdAt: serverTimestamp() };
      await awaitRequest(addDoc(collection(firestore, 'feedback'), feedback));
    },
    deleteAccount: () => callFunction('deleteAccount', {}),
  };
}
