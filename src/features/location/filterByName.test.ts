import { filterByName } from './filterByName';

const NAMES = ['Beşiktaş', 'Şişli', 'Şile', 'Kadıköy', 'Silivri'];
const filterNames = text => filterByName(NAMES, name => [name], text);

test('keeps every item for a blank text', () => {
  expect(filterNames('  ')).toEqual(NAMES);
});

test('ignores case and Turkish letters', () => {
  expect(filterNames('KADIKOY')).toEqual(['Kadıköy']);
});

test('lists beginnings before other matches', () => {
  expect(filterNames('si')).toEqual(['Şişli', 'Şile', 'Silivri', 'Beşiktaş']);
});
