import { summarizeIndexes } from './indexProgress';

const FREE_HALF = {
  index: 5,
  startPage: 92,
  endPage: 101,
  pagesRead: 0,
  status: 'free',
  holderId: null,
  holderName: null,
  guestName: null,
};
const ELIF_HALF = {
  ...FREE_HALF,
  startPage: 82,
  endPage: 91,
  pagesRead: 5,
  status: 'taken',
  holderId: 'elif',
  holderName: 'Elif',
};

test('a juz with a free range shows as free to other members', () => {
  expect(summarizeIndexes([ELIF_HALF, FREE_HALF], 'hasan')).toMatchObject([
    { status: 'free', fraction: 0.25 },
  ]);
});

test('a juz with a free range shows as taken to the member who reads the rest', () => {
  expect(summarizeIndexes([ELIF_HALF, FREE_HALF], 'elif')).toMatchObject([
    { status: 'taken', isMine: true },
  ]);
});

test("a part held for a guest shows the guest's name, not as the holder's own", () => {
  expect(summarizeIndexes([{ ...ELIF_HALF, guestName: 'Hatice' }], 'elif')).toMatchObject([
    { readerNames: ['Hatice'], isMine: false },
  ]);
});
