/** `npm run time-zones`. Run it with the latest moment-timezone, since it marks the rules as current. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { toLocalDate } from '../../src/features/dates/calendarDate';
import { PROJECT_DIRECTORY } from '../directories';
import { buildTimeZoneTable } from './buildTable';

const TABLE_PATH = path.join(PROJECT_DIRECTORY, 'src/features/location/timeZoneTable.data.json');

async function writeTable(): Promise<void> {
  const table = buildTimeZoneTable(toLocalDate(Date.now()));
  const options = { ...(await resolveConfig(TABLE_PATH)), filepath: TABLE_PATH };
  writeFileSync(TABLE_PATH, await format(JSON.stringify(table), options));
  console.log(`Wrote IANA time zone database ${table.version} to ${TABLE_PATH}.`);
}

void writeTable();
