import type { NotificationPayload } from '../../../src/features/notifications/notification';
import type { Caller } from '../callables/createCallable';
import type { GroupDocument } from '../database/documents';
import type { Loaded } from '../database/readDocuments';

export function getGroupParameters(
  group: Pick<Loaded<GroupDocument>, 'id' | 'data'>,
): Pick<NotificationPayload, 'groupId' | 'groupTitle' | 'groupType'> {
  return { groupId: group.id, groupTitle: group.data.title, groupType: group.data.type };
}

export function getActorParameters(caller: Caller): { actorId: string; actorName: string } {
  return { actorId: caller.userId, actorName: caller.displayName };
}
