import { onDocumentUpdated } from 'firebase-functions/firestore';
import { region } from '../settings';
import { propagateDisplayName } from './propagateDisplayName';

export const onProfileUpdated = onDocumentUpdated(
  { document: 'users/{userId}', region, retry: true },
  async ({ data, params }) => {
    const isRenamed = data?.before.get('displayName') !== data?.after.get('displayName');
    if (isRenamed) await propagateDisplayName(params.userId);
  },
);
