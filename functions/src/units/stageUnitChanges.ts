import { FieldValue, Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import type { Unit } from '../../../src/features/groups/group';
import type { GroupDocument, MemberDocument, UnitDocument } from '../database/documents';
import type { Loaded } from '../database/readDocuments';
import { collections } from '../database/references';
import { assertActive } from '../groups/readMembership';
import { diffUnitCounters } from './unitCounters';
import { getUnitId, toUnit } from './unitDocuments';

/** `parts` replace `unit`. Several parts split it; none deletes it, for a merge into another unit. */
export type UnitChange = { unit: Loaded<UnitDocument>; parts: UnitDocument[] };

function stageUnitChange(batch: WriteBatch, { unit, parts }: UnitChange, revision: number): Unit[] {
  if (parts.length === 0) batch.delete(unit.ref, unit.precondition);
  return parts.map(part => {
    const data = { ...part, revision, updatedAt: Timestamp.now() };
    if (getUnitId(data) === unit.id) batch.update(unit.ref, data, unit.precondition);
    else batch.create(collections.units(data.groupId).doc(getUnitId(data)), data);
    return toUnit(data);
  });
}

function stageGroupCounters(
  batch: WriteBatch,
  group: Loaded<GroupDocument>,
  changes: UnitChange[],
  groupChanges?: object,
): void {
  const deltas = diffUnitCounters(
    changes.map(({ unit }) => unit.data),
    changes.flatMap(({ parts }) => parts),
  );
  const increments = Object.entries(deltas).map(([field, delta]) => [
    field,
    FieldValue.increment(delta),
  ]);
  if (increments.length === 0 && !groupChanges) return;

  const finishedUnit = changes
    .filter(({ unit }) => unit.data.status !== 'done')
    .flatMap(({ parts }) => parts)
    .find(part => part.status === 'done');
  const update = {
    ...groupChanges,
    ...Object.fromEntries(increments),
    ...(finishedUnit && { lastFinisherId: finishedUnit.holderId }),
  };
  // Only a change to a done unit can race with completion; all others add without a conflict.
  const changesDoneUnit = changes.some(({ unit }) => unit.data.status === 'done');
  const isGuarded = changesDoneUnit || groupChanges !== undefined;
  batch.update(group.ref, update, isGuarded ? group.precondition : { exists: true });
}

/**
 * Adds `changes` and their effect on the counters of `group` to `batch`, and returns the new units.
 * Every change of a holder, a range or progress goes through here. `groupChanges` are further fields
 * of the group, which are written under its precondition.
 */
export function stageUnitChanges(
  batch: WriteBatch,
  group: Loaded<GroupDocument>,
  changes: UnitChange[],
  groupChanges?: object,
): Unit[] {
  assertActive(group);
  stageGroupCounters(batch, group, changes, groupChanges);
  // Higher than that of any deleted unit, whose id a later split can use again.
  const revision = Math.max(...changes.map(({ unit }) => unit.data.revision)) + 1;
  return changes.flatMap(change => stageUnitChange(batch, change, revision));
}

/** Updates `heldUnitIds` under the member's precondition, so a take cannot outlive a removal. */
export function stageHeldUnitIds(
  batch: WriteBatch,
  member: Loaded<MemberDocument>,
  changedUnits: Unit[],
): void {
  const unchangedIds = member.data.heldUnitIds.filter(
    unitId => !changedUnits.some(unit => unit.id === unitId),
  );
  const heldIds = changedUnits.filter(unit => unit.holderId === member.id).map(unit => unit.id);
  batch.update(member.ref, { heldUnitIds: [...unchangedIds, ...heldIds] }, member.precondition);
}
