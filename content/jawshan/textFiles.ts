import type { TextFiles } from './assembleSections';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import ja from './ja.json';
import tr from './tr.json';
import transliteration from './transliteration.json';

export const TEXT_FILES: TextFiles = { transliteration, en, tr, de, es, ja };
