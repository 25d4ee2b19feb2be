import type { Unit } from '../../../src/features/groups/group';
import type { UnitNotificationType } from '../../../src/features/notifications/notification';
import type { Caller } from '../callables/createCallable';
import type { GroupDocument } from '../database/documents';
import type { Loaded } from '../database/readDocuments';
import { inboxPush } from './inboxPush';
import { getActorParameters, getGroupParameters } from './notificationParameters';
import { sendOrLogFailure } from './pushService';

type UnitEvent = {
  type: UnitNotificationType;
  group: Loaded<GroupDocument>;
  actor: Caller;
  units: Pick<Unit, 'index' | 'startPage' | 'endPage'>[];
};

/** Sends one notification for all `units`, and none for no units or for the user's own action. */
export async function notifyOfUnits(recipientId: string, event: UnitEvent): Promise<void> {
  const { type, group, actor, units } = event;
  if (!units[0] || recipientId === actor.userId) return;
  const { index, startPage, endPage } = units[0];
  await sendOrLogFailure(inboxPush, recipientId, {
    type,
    ...getGroupParameters(group),
    ...getActorParameters(actor),
    index,
    startPage,
    endPage,
    unitCount: units.length,
  });
}
