import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import type { ProfileService } from '../accounts';
import { createId } from '../createId';
import type { FirebaseClient } from './client';
import { awaitRequest } from './errors';
import { watchDocument } from './snapshots';

export function createProfileService({ firestore, callFunction }: FirebaseClient): ProfileService {
  // The SDK still sends a write after its timeout, so a repeat must go to the same document.
  const feedbackIds = new Map<string, string>();

  function sendFeedback(userId: string, text: string): Promise<void> {
    const key = `${userId}/${text}`;
    const id = feedbackIds.get(key) ?? createId();
    feedbackIds.set(key, id);
    const feedback = { userId, text, createdAt: serverTimestamp() };
    return awaitRequest(setDoc(doc(firestore, 'feedback', id), feedback));
  }

  return {
    watchProfile: (userId, observer) => watchDocument(doc(firestore, 'users', userId), observer),
    createProfile: input => callFunction('createProfile', input),
    updateProfile: (userId, changes) =>
      awaitRequest(updateDoc(doc(firestore, 'users', userId), changes)),
    sendFeedback,
    deleteAccount: () => callFunction('deleteAccount', {}),
  };
}
