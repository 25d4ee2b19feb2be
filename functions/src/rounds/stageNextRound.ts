import type { WriteBatch } from 'firebase-admin/firestore';
import type { CalendarDate } from '../../../src/features/dates/calendarDate';
import { planUnits } from '../../../src/features/groups/planUnits';
import { rotateUnits } from '../../../src/features/groups/rounds';
import type {
  GroupDocument,
  MemberDocument,
  SeriesDocument,
  UnitDocument,
} from '../database/documents';
import type { Loaded } from '../database/readDocuments';
import { createRound, getRoundId, stageRound } from '../groups/groupDocuments';
import { createFreeUnit, createTakenUnit, getUnitId } from '../units/unitDocuments';

type NextRound = {
  series: Loaded<SeriesDocument>;
  /** The latest round, read after `series`. The new round copies its settings. */
  source: Loaded<GroupDocument>;
  /** Fails the batch if `source` has changed, for example because a member has left. */
  isSourceGuarded: boolean;
  dueDate: CalendarDate | null;
  members: MemberDocument[];
  /** The units of `source`, whose holders move on by one juz. Without them, all units are free. */
  unitsToRotate?: UnitDocument[];
};

function planRoundUnits(groupId: string, round: NextRound): UnitDocument[] {
  const { source, members, unitsToRotate } = round;
  if (!unitsToRotate) return planUnits(source.data).map(range => createFreeUnit(groupId, range));
  return rotateUnits(source.data.type, unitsToRotate).map(unit => {
    const holder = members.find(member => member.userId === unit.holderId);
    return holder
      ? createTakenUnit(groupId, unit, holder, unit.guestName)
      : createFreeUnit(groupId, unit);
  });
}

/** Adds the series' next round to `batch`. A number is never reused, even after a deletion. */
export function stageNextRound(
  batch: WriteBatch,
  round: NextRound,
): Pick<Loaded<GroupDocument>, 'id' | 'data'> {
  const { series, source, dueDate } = round;
  const roundNumber = series.data.latestRoundNumber + 1;
  const groupId = getRoundId(series.id, roundNumber);
  const units = planRoundUnits(groupId, round);
  const members = round.members.map(member => ({
    ...member,
    groupId,
    heldUnitIds: units.filter(unit => unit.holderId === member.userId).map(getUnitId),
  }));

  const nextRound = createRound({ ...source.data, roundNumber, dueDate }, members, units);
  batch.update(series.ref, { latestRoundNumber: roundNumber }, series.precondition);
  batch.update(
    source.ref,
    { isLatestRound: false },
    round.isSourceGuarded ? source.precondition : { exists: true },
  );
  stageRound(batch, nextRound);
  return { id: groupId, data: nextRound.group };
}
