import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { GroupDocument } from '../database/documents';
import { inboxPush } from '../push/inboxPush';
import { isAwaitingNextRound, startAutomaticRound } from '../rounds/startAutomaticRound';
import { region } from '../settings';
import { completeGroup, isAwaitingCompletion } from './completeGroup';

/** Runs after every take and page log, so it decides from the event alone whether there is work. */
export const onGroupUpdated = onDocumentUpdated(
  { document: 'groups/{groupId}', region, retry: true },
  async event => {
    const previousGroup = event.data?.before.data() as GroupDocument;
    const group = event.data?.after.data() as GroupDocument;
    if (isAwaitingCompletion(group)) await completeGroup(event.params.groupId, inboxPush);
    if (isAwaitingNextRound(group) && !isAwaitingNextRound(previousGroup)) {
      await startAutomaticRound(group.seriesId);
    }
  },
);
