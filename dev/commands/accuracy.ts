/** Compares the app's prayer times with published tables; see docs/prayer-times.md. */
import path from 'node:path';
import { printTable } from '../../bench/support/printTable';
import { buildContent, createDefaultResolver } from '../../content/buildContent';
import type { StepContext } from '../../content/contentStep';
import { readSharedTables, readSourceTables } from '../../content/diyanet/sourceTables';
import { PINNED_SOURCES } from '../../content/manifest';
import type { ContentSourceId } from '../../src/features/content/contentSources';
import { compareReferences } from '../accuracy/compareReferences';
import { compareTurkey } from '../accuracy/compareTurkey';
import { formatScore, hasFailed } from '../accuracy/score';
import { runCommand } from './runCommand';

async function openSource(id: ContentSourceId): Promise<Pick<StepContext, 'getSourcePath'>> {
  const source = PINNED_SOURCES[id];
  const directory = await createDefaultResolver()(source);
  if (!directory) throw new Error(`The content source "${id}" is missing.`);
  return { getSourcePath: (_, file = source.files[0] ?? '') => path.join(directory, file) };
}

runCommand(async () => {
  const referenceDirectory = process.env.REFERENCE_DIRECTORY;
  if (!referenceDirectory) {
    throw new Error('Set REFERENCE_DIRECTORY to the reference tables; see docs/prayer-times.md.');
  }
  const references = compareReferences(referenceDirectory);
  await buildContent();
  const turkey = await compareTurkey({
    tables: readSourceTables(await openSource('diyanetTables')),
    sharedTables: readSharedTables(await openSource('diyanetDistricts')),
  });

  const comparisons = [...turkey, ...references];
  printTable(
    'Exact % / within a minute % / largest error in minutes',
    comparisons.map(({ name, app, preset, requirement }) => ({
      table: name,
      times: app.count,
      Halqa: formatScore(app),
      'adhan preset': preset ? formatScore(preset) : '',
      required: requirement?.description ?? '',
    })),
  );
  const failedNames = comparisons.filter(hasFailed).map(({ name }) => name);
  if (failedNames.length > 0) throw new Error(`Below the requirement: ${failedNames.join('; ')}.`);
});
