import { AppError } from '../../../src/features/errors/AppError';
import { unitReferenceSchema } from '../../../src/features/groups/groupRequests';
import { listFreeRun } from '../../../src/features/groups/unitRuns';
import { getJuzPages } from '../../../src/features/quran/juzPages';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { assertCreator } from '../groups/readMembership';
import { readUnitContext } from './readUnitContext';
import { readUnitsInRange } from './readUnitsInRange';
import { stageUnitChanges } from './stageUnitChanges';
import { createFreeUnit } from './unitDocuments';

/** Merges a free unit with the free units that adjoin it in its juz. The first keeps its id. */
export const mergeUnits = createCallable(unitReferenceSchema, (input, caller) =>
  commitWithRetry(async batch => {
    const { group, unit } = await readUnitContext(input, caller.userId);
    assertCreator(group, caller.userId);
    // A Jawshan section is never split.
    if (group.data.type === 'jawshan') return;

    const juzUnits = await readUnitsInRange(group.id, getJuzPages(unit.data.index));
    const candidates = juzUnits.map(loaded => ({ ...loaded.data, loaded }));
    const run = listFreeRun(candidates, { ...unit.data, loaded: unit });
    if (run.some(({ status }) => status !== 'free')) throw new AppError('alreadyTaken');
    const [first, ...others] = run;
    const last = others.at(-1);
    // A retry after a lost response finds nothing left to merge.
    if (!first || !last) return;

    const mergedUnit = createFreeUnit(group.id, { ...first, endPage: last.endPage });
    stageUnitChanges(batch, group, [
      { unit: first.loaded, parts: [mergedUnit] },
      ...others.map(({ loaded }) => ({ unit: loaded, parts: [] })),
    ]);
  }),
);
