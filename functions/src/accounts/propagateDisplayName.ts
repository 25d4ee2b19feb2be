import { FieldValue, type Query } from 'firebase-admin/firestore';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections, queryHeldUnits, queryMemberships } from '../database/references';

/** Documents that name a user in `idField` and hold a copy of the display name in `nameField`. */
type NameCopies = { query: Query; idField: string; nameField: string; extraChanges?: object };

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

async function updateNameCopies(copies: NameCopies, userId: string, name: string): Promise<void> {
  const { query, idField, nameField, extraChanges } = copies;
  const updates = (await query.select().get()).docs.map(({ ref }) =>
    commitWithRetry(async batch => {
      const [document] = await readDocuments(ref);
      if (document?.data[idField] !== userId || document.data[nameField] === name) return;
      batch.update(ref, { [nameField]: name, ...extraChanges }, document.precondition);
    }),
  );
  await Promise.all(updates);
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
