import type { GroupType } from '../groups/group';

type GroupParameters = { groupId: string; groupTitle: string; groupType: GroupType };
type ActorParameters = { actorId: string; actorName: string };
type UnitParameters = {
  index: number;
  startPage: number;
  endPage: number;
  /** How many units the action covered; the other fields describe the first. */
  unitCount: number;
  /** Units that other members took right afterwards, merged into this notification. */
  othersUnitCount?: number;
};

export type UnitNotificationType = 'unitTaken' | 'unitAssigned' | 'unitReleased';

/** What the server sends. The receiving app builds the text in its own language. */
export type NotificationPayload = GroupParameters &
  (
    | ({ type: UnitNotificationType } & ActorParameters & UnitParameters)
    | ({ type: 'closingPrayerReceived' | 'readingReminder' } & ActorParameters)
    | { type: 'groupCompleted'; isClosingHolder: boolean }
    | { type: 'roundStarted' | 'removedFromGroup' }
  );

/** The document `users/{uid}/notifications/{id}`. */
export type InboxNotification = NotificationPayload & {
  id: string;
  createdAt: number;
  readAt: number | null;
};
