import type { Group } from '../groups/group';
import { foldForSearch } from '../text/foldForSearch';

const MAX_TERM_LENGTH = 3;

const WORD = /[\p{L}\p{N}]+/gu;
const KANJI_RUN = /[\u4e00-\u9fff]+/g;
const SPELLED_OUT_UMLAUT = /([aou])e/g;
const ARABIC_ARTICLE = /^\u0627\u0644(?=.{3})/;

/** The fields of a group document that Discover queries. Only the server writes them. */
export type DiscoverFields = {
  /** A map, not an array: a query can test several keys of a map, but only one element of an array. */
  searchTerms: Record<string, true>;
  /** Discover lists only the latest round of a series. */
  isLatestRound: boolean;
  /** Set by reports, cleared by the publisher, and inherited by the next round. */
  isUnderReview: boolean;
};

/** Japanese has no spaces, so a run of kanji counts as a word. */
function listWords(text: string): string[] {
  const folded = foldForSearch(text)
    .normalize('NFC')
    .replace(SPELLED_OUT_UMLAUT, '$1')
    .replace(KANJI_RUN, ' $& ');
  return folded.match(WORD) ?? [];
}

/** Indexes every substring of up to three letters of a public group's title words. */
export function getSearchFields({
  title,
  visibility,
}: Pick<Group, 'title' | 'visibility'>): Pick<DiscoverFields, 'searchTerms'> {
  const searchTerms: Record<string, true> = {};
  for (const word of visibility === 'public' ? listWords(title) : []) {
    const letters = [...word];
    for (let start = 0; start < letters.length; start++) {
      for (let length = 1; length <= MAX_TERM_LENGTH; length++) {
        searchTerms[letters.slice(start, start + length).join('')] = true;
      }
    }
  }
  return { searchTerms };
}

/** Covers `word` with terms of the maximum length; the last one overlaps its predecessor. */
function splitIntoTerms(word: string): string[] {
  const letters = [...word];
  const lastStart = Math.max(0, letters.length - MAX_TERM_LENGTH);
  return Array.from({ length: Math.ceil(letters.length / MAX_TERM_LENGTH) }, (_, index) => {
    const start = Math.min(index * MAX_TERM_LENGTH, lastStart);
    return letters.slice(start, start + MAX_TERM_LENGTH).join('');
  });
}

/** The keys of `searchTerms` that a title must have to contain each word of `searchText`. */
export function listQueryTerms(searchText: string): string[] {
  const words = listWords(searchText).map(word => word.replace(ARABIC_ARTICLE, ''));
  return [...new Set(words.flatMap(splitIntoTerms))];
}
