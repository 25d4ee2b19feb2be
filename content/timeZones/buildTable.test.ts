import table from '../../src/features/location/timeZoneTable.data.json';
import { buildTimeZoneTable } from './buildTable';

test('the committed table is what `npm run time-zones` writes', () => {
  expect(table).toEqual(buildTimeZoneTable(table.verifiedDate));
});
