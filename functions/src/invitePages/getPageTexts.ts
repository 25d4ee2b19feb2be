import type { Language } from '../../../src/features/accounts/profile';
import { arabic } from './texts/arabic';
import { english } from './texts/english';
import { german } from './texts/german';
import { japanese } from './texts/japanese';
import type { PageTexts } from './texts/pageTexts';
import { spanish } from './texts/spanish';
import { turkish } from './texts/turkish';

export function getPageTexts(language: Language): PageTexts {
  return { en: english, tr: turkish, ar: arabic, de: german, es: spanish, ja: japanese }[language];
}
