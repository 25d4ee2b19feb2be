import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type CollectionReference, type Query } from 'firebase-admin/firestore';
import type { EmailCodeDocument } from '../emailCode/emailCodeDocument';
import type { ReportDocument } from '../moderation/reportDocument';
import type {
  BanDocument,
  GroupDocument,
  HabitSummaryDocument,
  InviteCodeDocument,
  JoinedSeriesDocument,
  MemberDocument,
  NotificationDocument,
  OutboxDocument,
  ProfileDocument,
  RateLimitDocument,
  ReadingLogDocument,
  SeriesDocument,
  UnitDocument,
} from './documents';

initializeApp();

function getCollection<T extends object>(path: string): CollectionReference<T, T> {
  return getFirestore().collection(path) as CollectionReference<T, T>;
}

function getCollectionGroup<T extends object>(collectionId: string): Query<T, T> {
  return getFirestore().collectionGroup(collectionId) as Query as Query<T, T>;
}

/** The typed path of every collection. */
export const collections = {
  users: () => getCollection<ProfileDocument>('users'),
  habits: (userId: string) => getCollection<HabitSummaryDocument>(`users/${userId}/habits`),
  notifications: (userId: string) =>
    getCollection<NotificationDocument>(`users/${userId}/notifications`),
  joinedSeries: (userId: string) =>
    getCollection<JoinedSeriesDocument>(`users/${userId}/joinedSeries`),
  groups: () => getCollection<GroupDocument>('groups'),
  members: (groupId: string) => getCollection<MemberDocument>(`groups/${groupId}/members`),
  units: (groupId: string) => getCollection<UnitDocument>(`groups/${groupId}/units`),
  series: () => getCollection<SeriesDocument>('series'),
  bans: (seriesId: string) => getCollection<BanDocument>(`series/${seriesId}/bans`),
  inviteCodes: () => getCollection<InviteCodeDocument>('inviteCodes'),
  readingLogs: () => getCollection<ReadingLogDocument>('readingLogs'),
  rateLimits: () => getCollection<RateLimitDocument>('rateLimits'),
  emailCodes: () => getCollection<EmailCodeDocument>('emailCodes'),
  outbox: () => getCollection<OutboxDocument>('outbox'),
  reports: () => getCollection<ReportDocument>('reports'),
};

/** The member documents of `userId` in all groups. */
export function queryMemberships(userId: string): Query<MemberDocument> {
  return getCollectionGroup<MemberDocument>('members').where('userId', '==', userId);
}

/** The finished and unfinished units of `userId` in all groups. */
export function queryHeldUnits(userId: string): Query<UnitDocument> {
  return getCollectionGroup<UnitDocument>('units').where('holderId', '==', userId);
}

/** The free units of a group, in page order. */
export function queryFreeUnits(groupId: string): Query<UnitDocument> {
  return collections.units(groupId).where('status', '==', 'free').orderBy('startPage');
}

/** The bans of `userId` in all series. */
export function queryBans(userId: string): Query<BanDocument> {
  return getCollectionGroup<BanDocument>('bans').where('userId', '==', userId);
}

/** The notifications about one group or actor in all inboxes. */
export function queryNotifications(
  field: 'groupId' | 'actorId',
  id: string,
): Query<NotificationDocument> {
  return getCollectionGroup<NotificationDocument>('notifications').where(field, '==', id);
}
