import { AppError } from '../features/errors/AppError';
import {
  getMushafPagePath,
  getSearchCorpusPath,
  getSurahFilePath,
  NAME_INDEX_PATH,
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
import { decodePassages, type Passage } from '../features/quran/passages';
import type { QuranFontId } from '../features/quran/quranFonts';
import { hasOpeningBasmala } from '../features/quran/surahs';
import { getVerseCount, VERSE_COUNT, type VerseKey } from '../features/quran/verses';
import {
  decodeVerseText,
  type SurahText,
  WORD_DELIMITER,
  type WordGloss,
} from '../features/quran/verseText';
import {
  decodeCorpus,
  type EncodedCorpus,
  type SearchCorpus,
} from '../features/quranSearch/searchCorpus';
import type { NameIndex } from '../features/quranSearch/surahNameIndex';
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
  return !Array.isArray(line) || line[0].split(WORD_DELIMITER).length === line[1].length;
}

/** An empty verse of the bold text equals that of the regular text. */
async function loadEncodedVerses(
  content: ContentService,
  surah: number,
  fontId: QuranFontId,
): Promise<string[]> {
  const [texts, regularTexts] = await Promise.all([
    loadSurahFile(content, `text/${fontId}`, surah),
    fontId === 'hafsBold' ? loadSurahFile(content, 'text/hafs', surah) : null,
  ]);
  return regularTexts?.map((regularText, index) => texts[index] || regularText) ?? texts;
}

/** Draw the result only in `QURAN_FONT_FAMILIES[fontId]`. */
export async function loadSurahText(
  content: ContentService,
  surah: number,
  fontId: QuranFontId,
): Promise<SurahText> {
  const [encodedTexts, firstSurahTexts] = await Promise.all([
    loadEncodedVerses(content, surah, fontId),
    hasOpeningBasmala(surah) ? loadEncodedVerses(content, 1, fontId) : null,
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
    lines =>
      lines.length === getMushafLineCount(page) &&
      lines.some(Array.isArray) &&
      lines.every(isMushafLine),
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

export function loadNameIndex(content: ContentService): Promise<NameIndex> {
  return loadContentJson<NameIndex>(
    content,
    NAME_INDEX_PATH,
    ({ exactKeys, looseKeys }) => isStringArray(exactKeys) && isStringArray(looseKeys),
  );
}

export async function loadSearchCorpus(
  content: ContentService,
  sourceId: SearchSourceId,
): Promise<SearchCorpus> {
  const encodedCorpus = await loadContentJson<EncodedCorpus>(
    content,
    getSearchCorpusPath(sourceId),
    ({ words, verses }) =>
      typeof words === 'string' && isStringArray(verses) && verses.length === VERSE_COUNT,
  );
  return decodeCorpus(encodedCorpus);
}

/** Returns a surah's texts to show as search results. An Arabic `sourceId` is also its `QuranFontId`. */
export async function loadSearchPassages(
  content: ContentService,
  sourceId: SearchSourceId,
  surah: number,
): Promise<Passage[]> {
  return sourceId === 'simple' || sourceId === 'hafs'
    ? decodePassages((await loadEncodedVerses(content, surah, sourceId)).map(decodeVerseText))
    : loadTranslation(content, surah, sourceId);
}
