import { onDocumentDeleted } from 'firebase-functions/firestore';
import { region } from '../settings';
import { eraseUserData } from './eraseUserData';

/** Erases what calls that were in flight during `deleteAccount` wrote, such as a notification. */
export const onProfileDeleted = onDocumentDeleted(
  { document: 'users/{userId}', region, retry: true },
  ({ params }) => eraseUserData(params.userId),
);
