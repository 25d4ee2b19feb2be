import { FieldValue, Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/errors/AppError';
import {
  logPagesSchema,
  type ChangedUnits,
  type LogPagesInput,
} from '../../../src/features/groups/groupRequests';
import { applyPageChange } from '../../../src/features/groups/unitProgress';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import type { ReadingLogDocument } from '../database/documents';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { readUnitContext } from './readUnitContext';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { toUnit } from './unitDocuments';

const RECENT_OPERATION_COUNT = 10;

/** Over 80 years of daily reading, and a third of Firestore's 1 MiB for a document. */
const MAX_READING_DATE_COUNT = 30_000;

type UnitLogInput = Extract<LogPagesInput, { unitId: string }>;
type LogEffect = ChangedUnits &
  Pick<ReadingLogDocument, 'groupId' | 'unitId' | 'pages'> & { isReadingDate: boolean };

async function stageUnitProgress(
  batch: WriteBatch,
  input: UnitLogInput,
  userId: string,
): Promise<LogEffect> {
  const { group, member, unit } = await readUnitContext(input, userId);
  if (unit.data.holderId !== userId) throw new AppError('notHolder');
  const pageDelta = 'pageDelta' in input ? input.pageDelta : input.pagesRead - unit.data.pagesRead;
  // Clamping would drop pages that a release has freed without telling their reader.
  const isShortened = input.endPage !== undefined && input.endPage > unit.data.endPage;
  if (isShortened && unit.data.status === 'done' && pageDelta > 0) throw new AppError('notHolder');

  const nextUnit = {
    ...applyPageChange(unit.data, input),
    recentOperationIds: [...unit.data.recentOperationIds, input.operationId].slice(
      -RECENT_OPERATION_COUNT,
    ),
  };
  const units = stageUnitChanges(batch, group, [{ unit, parts: [nextUnit] }]);
  // A member who left and joined again still holds the units that they finished earlier.
  if (!member.data.heldUnitIds.includes(unit.id)) stageHeldUnitIds(batch, member, units);
  const isOwnReading = unit.data.guestName === null;
  const pages = isOwnReading ? nextUnit.pagesRead - unit.data.pagesRead : 0;
  const isReadingDate = isOwnReading && pageDelta > 0;
  return { groupId: group.id, unitId: unit.id, pages, units, isReadingDate };
}

/** Returns the current state of the unit that `log` counted, if its author may still see it. */
async function readLoggedUnit(log: ReadingLogDocument): Promise<ChangedUnits> {
  if (log.groupId === null || log.unitId === null) return { units: [] };
  const [member, unit] = await readDocuments(
    collections.members(log.groupId).doc(log.userId),
    collections.units(log.groupId).doc(log.unitId),
  );
  return { units: member && unit ? [toUnit(unit.data)] : [] };
}

/** Normally writes the log, the unit and the group, and once a day the user's reading dates. */
export const logPages = createCallable(logPagesSchema, async (input, { userId }) => {
  const logRef = collections.readingLogs().doc(`${userId}_${input.operationId}`);
  const summaryRef = collections.habits(userId).doc('summary');
  return commitWithRetry<ChangedUnits>(async batch => {
    const [countedLog, summary] = await readDocuments(logRef, summaryRef);
    if (countedLog) return readLoggedUnit(countedLog.data);

    const { units, isReadingDate, ...effect } =
      'unitId' in input
        ? await stageUnitProgress(batch, input, userId)
        : { units: [], groupId: null, unitId: null, pages: input.pageDelta, isReadingDate: true };
    // localDate is not compared with the server's clock: a wrong phone clock must not lose pages.
    batch.create(logRef, { ...effect, userId, date: input.localDate, createdAt: Timestamp.now() });
    // A known date is not written again, so that the badge trigger runs once a day.
    const knownDates = summary?.data.readingDates ?? [];
    const isNewDate = isReadingDate && !knownDates.includes(input.localDate);
    if (isNewDate && knownDates.length < MAX_READING_DATE_COUNT) {
      const readingDates = FieldValue.arrayUnion(input.localDate);
      batch.set(summaryRef, { readingDates }, { merge: true });
    }
    return { units };
  });
});
