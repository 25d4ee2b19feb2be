import type { Language } from './profile';

/** Each name is also the page's path on the invite host. */
export const LEGAL_PAGES = ['privacy', 'terms', 'delete-account'] as const;

export type LegalPage = (typeof LEGAL_PAGES)[number];

export function getLegalPagePath(page: LegalPage, language: Language): string {
  return `/${page}?lang=${language}`;
}
