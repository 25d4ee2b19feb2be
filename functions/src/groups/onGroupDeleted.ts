import { onDocumentDeleted } from 'firebase-functions/firestore';
import { region } from '../settings';
import { purgeGroup } from './purgeGroup';

export const onGroupDeleted = onDocumentDeleted(
  { document: 'groups/{groupId}', region, retry: true },
  ({ data, params }) => purgeGroup(params.groupId, data?.get('isUnderReview')),
);
