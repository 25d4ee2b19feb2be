import type { Language } from '../../../src/features/accounts/profile';
import { formatInviteCode } from '../../../src/features/groups/inviteCode';
import { buildAppUrl } from '../../../src/features/links/appLinks';
import { auth } from '../../../src/i18n/catalogues/auth';
import { groups } from '../../../src/i18n/catalogues/groups';
import { appStoreUrl, playStoreUrl } from '../settings';
import { getPageTexts } from './getPageTexts';
import { html, type Html } from './html';
import { getLegalPageTitle, renderPage } from './renderPage';
import type { Section } from './texts/pageTexts';

function renderStoreButtons(): Html {
  return html`<div class="buttons">
    <a class="button" href="${playStoreUrl.value()}">Google Play</a>
    <a class="button" href="${appStoreUrl.value()}">App Store</a>
  </div>`;
}

export function renderSections(sections: Section[]): Html {
  return html`<section>
    ${sections.map(
      ({ heading, text }) =>
        html`<h2>${heading}</h2>
          <p>${text}</p>`,
    )}
  </section>`;
}

/** It reads no group, so the page reveals nothing and cannot be used to test codes. */
export function renderInvitePage(language: Language, inviteCode: string): string {
  const texts = getPageTexts(language);
  return renderPage(language, {
    label: groups[language].invited,
    title: texts.inviteTitle,
    lead: html`<div class="inviteCode">
        <p>${groups[language].inviteCode}</p>
        <strong dir="ltr" translate="no">${formatInviteCode(inviteCode)}</strong>
      </div>
      <a class="button accent" href="${buildAppUrl(`join/${inviteCode}`)}">${texts.openApp}</a>`,
    content: html`<section>
      <h2>${texts.installTitle}</h2>
      <p>${texts.installHint}</p>
      ${renderStoreButtons()}
    </section>`,
  });
}

export function renderHomePage(language: Language, notice = auth[language].signUpSubtitle): string {
  return renderPage(language, {
    title: auth[language].tagline,
    content: html`<section>
      <p>${notice}</p>
      ${renderStoreButtons()}
    </section>`,
  });
}

export function renderLegalPage(language: Language, page: 'privacy' | 'terms'): string {
  return renderPage(language, {
    title: getLegalPageTitle(page, language),
    content: renderSections(getPageTexts(language)[page]),
  });
}
