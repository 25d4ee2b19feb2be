import { readFileSync } from 'node:fs';
import path from 'node:path';
import { addDays } from '../../src/features/dates/calendarDate';
import type { DiyanetTable } from '../../src/features/prayerTimes/diyanetTable';
import { DAILY_TIMES } from '../../src/features/prayerTimes/prayerDay';
import type { StepContext } from '../contentStep';
import { PINNED_SOURCES } from '../manifest';

/** The source's rows for Arsuz hold Antakya's times. */
const MISLABELLED_TABLE_ID = '9515';

export type SourceTable = DiyanetTable & { province: string; id: string; district: string };

/** A district that Diyanet gives another district's table. */
export type SharedTable = { district: string; tableId: string };

type SourceContext = Pick<StepContext, 'getSourcePath'>;

export function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(-2));
}

/** Parses `id|district|province|days`, followed by a line of `YYYYMMDD|HHMM × 6|Hijri date` per day. */
function parseTable(block: string, province: string): SourceTable {
  const [header = [], ...rows] = block
    .trim()
    .split('\n')
    .map(line => line.split('|'));
  const [id = '', district = ''] = header;
  const dates = rows.map(([date = '']) => date.replace(/(....)(..)(..)/, '$1-$2-$3'));
  const [startDate = ''] = dates;
  if (dates.at(-1) !== addDays(startDate, dates.length - 1)) {
    throw new Error(`The dates of Diyanet table ${id} are not consecutive.`);
  }
  const minutes = rows.flatMap(row => row.slice(1, 1 + DAILY_TIMES.length).map(parseMinutes));
  return { province, id, district, startDate, minutes };
}

export function readSourceTables({ getSourcePath }: SourceContext): SourceTable[] {
  return PINNED_SOURCES.diyanetTables.files
    .flatMap(file => {
      const [, ...blocks] = readFileSync(getSourcePath('diyanetTables', file), 'utf8').split('#@');
      return blocks.map(block => parseTable(block, path.parse(file).name));
    })
    .filter(table => table.id !== MISLABELLED_TABLE_ID);
}

export function readSharedTables({ getSourcePath }: SourceContext): SharedTable[] {
  const districts: { name: string; copied_from?: string }[] = JSON.parse(
    readFileSync(getSourcePath('diyanetDistricts'), 'utf8'),
  );
  return districts.flatMap(({ name, copied_from: tableId }) =>
    tableId ? [{ district: name, tableId }] : [],
  );
}
