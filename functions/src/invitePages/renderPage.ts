import {
  getLegalPagePath,
  LEGAL_PAGES,
  type LegalPage,
} from '../../../src/features/accounts/legalPages';
import { LANGUAGES, type Language } from '../../../src/features/accounts/profile';
import { auth } from '../../../src/i18n/catalogues/auth';
import { settings } from '../../../src/i18n/catalogues/settings';
import { LANGUAGE_NAMES } from '../../../src/i18n/languageNames';
import { contactEmail, publisherName } from '../settings';
import { getPageTexts } from './getPageTexts';
import { html, type Html } from './html';
import { STYLE_SHEET } from './styleSheet';

type Page = {
  title: string;
  /** Above the title. The default is the app's name. */
  label?: string;
  /** Below the title, inside the header. */
  lead?: Html;
  content?: Html;
};

/** The app's mark: a ring of 30 segments around an eight-pointed star. */
const MARK = html`<svg viewBox="-50 -50 100 100" aria-hidden="true">
  <circle r="44" stroke-width="11" pathLength="30" stroke-dasharray="0.78 0.22" />
  <path
    stroke-width="4"
    d="M0-23 6.7-16.3H16.3V-6.7L23 0 16.3 6.7V16.3H6.7L0 23-6.7 16.3H-16.3V6.7L-23 0-16.3-6.7V-16.3H-6.7Z"
  />
</svg>`;

export function getLegalPageTitle(page: LegalPage, language: Language): string {
  return settings[language][page === 'delete-account' ? 'deleteAccount' : page];
}

function renderFooter(language: Language): Html {
  const pageLinks = LEGAL_PAGES.map(
    page =>
      html`<a href="${getLegalPagePath(page, language)}">${getLegalPageTitle(page, language)}</a>`,
  );
  const languageLinks = LANGUAGES.map(
    option =>
      html`<a href="?lang=${option}" lang="${option}" aria-current="${String(option === language)}"
        >${LANGUAGE_NAMES[option]}</a
      >`,
  );
  return html`<footer>
    <nav class="languages" aria-label="${settings[language].language}">${languageLinks}</nav>
    <nav aria-label="${settings[language].about}">${pageLinks}</nav>
    <p>${getPageTexts(language).publisher}: <bdi>${publisherName.value()}</bdi></p>
    <a href="mailto:${contactEmail.value()}">${contactEmail.value()}</a>
  </footer>`;
}

/** Returns a whole document. It has no script and loads no other resource. */
export function renderPage(language: Language, page: Page): string {
  const { appName, tagline } = auth[language];
  const { title, label = appName, lead = false, content = false } = page;
  return html`<!doctype html>
    <html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:title" content="${title} · ${appName}" />
        <meta property="og:description" content="${tagline}" />
        <title>${title} · ${appName}</title>
        ${{ markup: `<style>${STYLE_SHEET}</style>` }}
      </head>
      <body>
        <main>
          <header>
            ${MARK}
            <p class="label">${label}</p>
            <h1>${title}</h1>
            ${lead}
          </header>
          ${content}
        </main>
        ${renderFooter(language)}
      </body>
    </html>`.markup;
}
