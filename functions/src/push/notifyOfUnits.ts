import type { Unit } from '../../../src/features/groups/group';
import type { UnitNotificationType } from '../../../src/features/notifications/notification';
import type { Caller } from '../callables/createCallable';
import type { GroupDocument } from '../database/documents';
import type { Loaded } from '../database/readDocuments';
import { getActorParameters, getGroupParameters } from './notificationParameters';
import type { Notify } from './outbox';

type UnitEvent = {
  type: UnitNotificationType;
  group: Loaded<GroupDocument>;
  actor: Caller;
  units: Pick<Unit, 'index' | 'startPage' | 'endPage'>[];
};

/** Adds one message for all `units`, and none for no units or for the recipient's own action. */
export function notifyOfUnits(notify: Notify, recipientId: string, event: UnitEvent): void {
  const { type, group, actor, units } = event;
  if (!units[0] || recipientId === actor.userId) return;
  const { index, startPage, endPage } = units[0];
  notify([recipientId], {
    type,
    ...getGroupParameters(group),
    ...getActorParameters(actor),
    index,
    startPage,
    endPage,
    unitCount: units.length,
  });
}
