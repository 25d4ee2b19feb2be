import { collection, collectionGroup, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { AppError } from '../../features/errors/AppError';
import type { Group } from '../../features/groups/group';
import type { GroupService } from '../groups';
import type { FirebaseClient } from './client';
import { watchDocument, watchQuery } from './snapshots';
import { watchMyGroups } from './watchMyGroups';

export function createGroupService({ firestore, callFunction }: FirebaseClient): GroupService {
  return {
    watchMyGroups: (userId, observer) => watchMyGroups(firestore, userId, observer),

    watchMyOpenUnits: (userId, observer) =>
      watchQuery(
        query(
          collectionGroup(firestore, 'units'),
          where('holderId', '==', userId),
          where('status', '==', 'taken'),
        ),
        observer,
      ),

    watchGroup: (groupId, observer) =>
      watchDocument<Group>(doc(firestore, 'groups', groupId), {
        next: group =>
          group ? observer.next(group) : observer.error(new AppError('groupNotFound')),
        error: observer.error,
      }),

    watchUnits: (groupId, observer) =>
      watchQuery(
        query(collection(firestore, 'groups', groupId, 'units'), orderBy('startPage')),
        observer,
      ),

    watchMembers: (groupId, memberLimit, observer) =>
      watchQuery(
        query(
          collection(firestore, 'groups', groupId, 'members'),
          orderBy('joinedAt'),
          limit(memberLimit),
        ),
        observer,
      ),

    watchSeries: (seriesId, observer) =>
      watchDocument(doc(firestore, 'series', seriesId), observer),

    createGroup: input => callFunction('createGroup', input),
    getGroupPreview: input => callFunction('getGroupPreview', input),
    joinGroup: input => callFunction('joinGroup', input),
    takeUnit: input => callFunction('takeUnit', input),
    releaseUnit: input => callFunction('releaseUnit', input),
    logPages: input => callFunction('logPages', input),
    transferClosingPrayer: input => callFunction('transferClosingPrayer', input),
    takeRange: input => callFunction('takeRange', input),
    takeNextFreeUnit: input => callFunction('takeNextFreeUnit', input),
    splitUnit: input => callFunction('splitUnit', input),
    mergeUnits: input => callFunction('mergeUnits', input),
    assignUnit: input => callFunction('assignUnit', input),
    shareOutUnits: input => callFunction('shareOutUnits', input),
    updateGroup: input => callFunction('updateGroup', input),
    resetInviteCode: input => callFunction('resetInviteCode', input),
    deleteGroup: input => callFunction('deleteGroup', input),
    startNextRound: input => callFunction('startNextRound', input),
    leaveGroup: input => callFunction('leaveGroup', input),
    removeMember: input => callFunction('removeMember', input),
    listRemovedMembers: input => callFunction('listRemovedMembers', input),
    readmitMember: input => callFunction('readmitMember', input),
    remindMember: input => callFunction('remindMember', input),
  };
}
