import { FieldValue } from 'firebase-admin/firestore';
import { readDocuments } from '../database/readDocuments';
import { collections, queryHeldUnits, queryMemberships } from '../database/references';
import { updateUserReferences, type UserReferences } from './updateUserReferences';

/** Documents that also hold a copy of the display name in `nameField`. */
type NameCopies = UserReferences & { nameField: string; extraChanges?: object };

function listNameCopies(userId: string): NameCopies[] {
  const inGroups = (idField: string, nameField: string): NameCopies => ({
    query: collections.groups().where(idField, '==', userId),
    idField,
    nameField,
  });
  // Members come first: a concurrent take copies the name from the member document.
  return [
    { query: queryMemberships(userId), idField: 'userId', nameField: 'displayName' },
    {
      query: queryHeldUnits(userId),
      idField: 'holderId',
      nameField: 'holderName',
      extraChanges: { revision: FieldValue.increment(1) },
    },
    inGroups('creatorId', 'creatorName'),
    inGroups('closingHolderId', 'closingHolderName'),
  ];
}

function updateNameCopies(copies: NameCopies, userId: string, name: string): Promise<void> {
  const { nameField, extraChanges } = copies;
  const changes = { [nameField]: name, ...extraChanges };
  return updateUserReferences(copies, userId, changes, data => data[nameField] !== name);
}

async function readDisplayName(userId: string): Promise<string | null> {
  const [profile] = await readDocuments(collections.users().doc(userId));
  return profile && !profile.data.isDeleting ? profile.data.displayName : null;
}

/** Copies the user's current display name to their members, units and groups. */
export async function propagateDisplayName(userId: string): Promise<void> {
  const name = await readDisplayName(userId);
  if (name === null) return;
  for (const copies of listNameCopies(userId)) await updateNameCopies(copies, userId, name);
  // These writes may have overwritten those of a later rename.
  if ((await readDisplayName(userId)) !== name) await propagateDisplayName(userId);
}
