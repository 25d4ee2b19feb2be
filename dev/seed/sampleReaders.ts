import { createReaders, type Reader } from '../testing/createTestGroup';

const GIVEN_NAMES = 'Mehmet Fatma Yusuf Sara İbrahim Rabia Kerem Zeynep Bilal Amina Hamza'.split(
  ' ',
);
const FAMILY_NAMES = 'Kaya Doğan Koç Aziz Bulut Tan Arslan Rahman Öztürk Haddad'.split(' ');

/** Returns members with realistic names and no account; the first 110 names are distinct. */
export function createSampleReaders(readerCount: number): Reader[] {
  return createReaders(
    readerCount,
    index =>
      `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
  );
}

/** Returns the element at `index`, starting over at the end of `readers`. */
export function pickReader(readers: Reader[], index: number): Reader {
  return readers[index % readers.length] as Reader;
}
