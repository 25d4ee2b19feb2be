import { AppError } from '../features/errors/AppError';
import {
  getMushafPagePath,
  getSearchCorpusPath,
  getSurahFilePath,
  type SearchSourceId,
  type SurahDirectory,
} from '../features/quran/contentPaths';
import type {
  CommentaryLanguage,
  TranslationId,
  TransliterationLanguage,
} from '../features/quran/editions';
import {
  decodeMushafPage,
  type EncodedMushafLine,
  getMushafLineCount,
  type MushafPage,
} from '../features/quran/mushafPage';
import { decodePassages, findPassage, type Passage } from '../features/quran/passages';
import type { QuranFontId } from '../features/quran/quranFonts';
import { hasOpeningBasmala } from '../features/quran/surahs';
import { getVerseCount, VERSE_COUNT, type VerseKey } from '../features/quran/verses';
import {
  decodeVerseText,
  type SurahText,
  WORD_DELIMITER,
  type WordGloss,
} from '../features/quran/verseText';
import type { SearchCorpus } from '../features/quranSearch/searchCorpus';
import type { ContentService } from './content';
import { loadContentJson } from './contentFiles';

// Every loader rejects with AppError('contentUnavailable') for a missing or damaged file. None caches.

function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(entry => typeof entry === 'string');
}

async function loadSurahFile(
  content: ContentService,
  directory: SurahDirectory,
  surah: number,
): Promise<string[]> {
  const verseCount = getVerseCount(surah);
  return loadContentJson<string[]>(
    content,
    getSurahFilePath(directory, surah),
    texts => isStringArray(texts) && texts.length === verseCount,
  );
}

function requireValue<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new AppError('contentUnavailable');
  }
  return value;
}

function isMushafLine(line: EncodedMushafLine): boolean {
  switch (line.type) {
    case 'surahHeader':
      return Number.isInteger(line.surah);
    case 'basmala':
      return typeof line.text === 'string';
    case 'words':
      return line.text.split(WORD_DELIMITER).length === line.widths.length;
    default:
      return false;
  }
}

/** Draw the result only in `QURAN_FONT_FAMILIES[fontId]`. */
export async function loadSurahText(
  content: ContentService,
  surah: number,
  fontId: QuranFontId,
): Promise<SurahText> {
  const [encodedTexts, firstSurahTexts] = await Promise.all([
    loadSurahFile(content, `text/${fontId}`, surah),
    hasOpeningBasmala(surah) ? loadSurahFile(content, `text/${fontId}`, 1) : null,
  ]);
  return {
    basmala: firstSurahTexts && decodeVerseText(requireValue(firstSurahTexts[0])),
    verses: encodedTexts.map((encodedText, index) => ({
      surah,
      verse: index + 1,
      text: decodeVerseText(encodedText),
      encodedText,
    })),
  };
}

export async function loadMushafPage(content: ContentService, page: number): Promise<MushafPage> {
  const encodedLines = await loadContentJson<EncodedMushafLine[]>(
    content,
    getMushafPagePath(page),
    lines => lines.length === getMushafLineCount(page) && lines.every(isMushafLine),
  );
  return decodeMushafPage(page, encodedLines);
}

export async function loadTranslation(
  content: ContentService,
  surah: number,
  translationId: TranslationId,
): Promise<Passage[]> {
  return decodePassages(await loadSurahFile(content, `translation/${translationId}`, surah));
}

/** Returns one text a verse, in order. */
export function loadTransliteration(
  content: ContentService,
  surah: number,
  language: TransliterationLanguage,
): Promise<string[]> {
  return loadSurahFile(content, `transliteration/${language}`, surah);
}

/** Get `language` from `selectCommentaryLanguage`, which accounts for missing sources. */
export async function loadCommentary(
  content: ContentService,
  surah: number,
  language: CommentaryLanguage,
): Promise<Passage[]> {
  return decodePassages(await loadSurahFile(content, `commentary/${language}`, surah));
}

/** Returns one gloss for each word index of the verse. */
export async function loadWordGlosses(
  content: ContentService,
  { surah, verse }: VerseKey,
): Promise<WordGloss[]> {
  const loadWords = async (directory: SurahDirectory): Promise<string[]> =>
    requireValue((await loadSurahFile(content, directory, surah))[verse - 1]).split(WORD_DELIMITER);
  const [meanings, transliterations] = await Promise.all([
    loadWords('gloss/meaning'),
    loadWords('gloss/transliteration'),
  ]);
  return meanings.map((meaning, index) => ({
    meaning,
    transliteration: requireValue(transliterations[index]),
  }));
}

export function loadSearchCorpus(
  content: ContentService,
  sourceId: SearchSourceId,
): Promise<SearchCorpus> {
  return loadContentJson<SearchCorpus>(
    content,
    getSearchCorpusPath(sourceId),
    ({ words, verses }) =>
      isStringArray(words) && isStringArray(verses) && verses.length === VERSE_COUNT,
  );
}

/** Returns the text to show for a search result. An Arabic `sourceId` is also its `QuranFontId`. */
export async function loadSearchResultText(
  content: ContentService,
  sourceId: SearchSourceId,
  { surah, verse }: VerseKey,
): Promise<Passage> {
  if (sourceId === 'simple' || sourceId === 'hafs') {
    const encodedTexts = await loadSurahFile(content, `text/${sourceId}`, surah);
    const text = decodeVerseText(requireValue(encodedTexts[verse - 1]));
    return { firstVerse: verse, lastVerse: verse, text };
  }
  return requireValue(findPassage(await loadTranslation(content, surah, sourceId), verse));
}
