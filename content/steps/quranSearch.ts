import {
  getSearchCorpusPath,
  NAME_INDEX_PATH,
  type SearchSourceId,
} from '../../src/features/quran/contentPaths';
import { TRANSLATION_IDS } from '../../src/features/quran/editions';
import { encodeCorpus } from '../../src/features/quranSearch/searchCorpus';
import { createNameIndex } from '../../src/features/quranSearch/surahNameIndex';
import { createSearchKey } from '../../src/features/quranSearch/wordSearch';
import type { ContentStep } from '../contentStep';
import { readSourceText } from '../quran/arabicText';
import { readEncodedTranslation } from '../quran/tanzilTexts';

/** Folds each searchable text here, so that the phone only scans it. */
export const step: ContentStep = {
  run({ writeContent }) {
    function writeCorpus(sourceId: SearchSourceId, texts: string[]): void {
      const corpus = encodeCorpus(texts.map(createSearchKey));
      writeContent(getSearchCorpusPath(sourceId), JSON.stringify(corpus));
    }
    writeContent(NAME_INDEX_PATH, JSON.stringify(createNameIndex()));
    writeCorpus('simple', readSourceText('simple'));
    writeCorpus('hafs', readSourceText('hafs'));
    for (const id of TRANSLATION_IDS) {
      writeCorpus(id, readEncodedTranslation(id));
    }
  },
};
