import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type {
  GroupDocument,
  MemberDocument,
  NotificationDocument,
  UnitDocument,
} from '../../functions/src/database/documents';
import { collections } from './admin';

export async function readExisting<T>(ref: DocumentReference<T>): Promise<T> {
  const data = (await ref.get()).data();
  if (!data) throw new Error(`Document "${ref.path}" does not exist.`);
  return data;
}

export async function readAll<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

export function readGroup(groupId: string): Promise<GroupDocument> {
  return readExisting(collections.groups().doc(groupId));
}

/** In reading order. */
export function readUnits(groupId: string): Promise<UnitDocument[]> {
  return readAll(collections.units(groupId).orderBy('startPage'));
}

/** In order of joining. */
export function readMembers(groupId: string): Promise<MemberDocument[]> {
  return readAll(collections.members(groupId).orderBy('joinedAt'));
}

/** Oldest first. */
export function readNotifications(userId: string): Promise<NotificationDocument[]> {
  return readAll(collections.notifications(userId).orderBy('createdAt'));
}
