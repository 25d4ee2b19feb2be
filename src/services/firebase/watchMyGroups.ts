import { collectionGroup, doc, query, where, type Firestore } from 'firebase/firestore';
import { getErrorReason } from '../../features/errors/AppError';
import type { Group, Member } from '../../features/groups/group';
import type { Observer, Unsubscribe } from '../subscription';
import { watchDocument, watchQuery } from './snapshots';

/** `group` is undefined until its first snapshot, and null once it is deleted or unreadable. */
type GroupWatch = { group?: Group | null; unsubscribe: Unsubscribe };

/** Watches the user's memberships and the group of each. Reports groups newest first. */
export function watchMyGroups(
  firestore: Firestore,
  userId: string,
  observer: Observer<Group[]>,
): Unsubscribe {
  const watches = new Map<string, GroupWatch>();

  function reportIfLoaded(): void {
    const groups = [...watches.values()].map(watch => watch.group);
    if (groups.includes(undefined)) return;
    observer.next(groups.filter(group => !!group).sort((a, b) => b.createdAt - a.createdAt));
  }

  function startWatch(groupId: string): GroupWatch {
    function setGroup(group: Group | null): void {
      watch.group = group;
      reportIfLoaded();
    }
    const watch: GroupWatch = {
      unsubscribe: watchDocument<Group>(doc(firestore, 'groups', groupId), {
        next: setGroup,
        error: error =>
          getErrorReason(error) === 'permissionDenied' ? setGroup(null) : observer.error(error),
      }),
    };
    return watch;
  }

  function updateWatches(memberships: Member[]): void {
    const groupIds = new Set(memberships.map(membership => membership.groupId));
    for (const [groupId, watch] of watches) {
      if (groupIds.has(groupId)) continue;
      watch.unsubscribe();
      watches.delete(groupId);
    }
    for (const groupId of groupIds) {
      if (!watches.has(groupId)) watches.set(groupId, startWatch(groupId));
    }
    reportIfLoaded();
  }

  const unsubscribeFromMemberships = watchQuery<Member>(
    query(collectionGroup(firestore, 'members'), where('userId', '==', userId)),
    { next: updateWatches, error: observer.error },
  );

  return () => {
    unsubscribeFromMemberships();
    watches.forEach(watch => watch.unsubscribe());
  };
}
