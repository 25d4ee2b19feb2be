import { onRequest, type Request } from 'firebase-functions/https';
import { LANGUAGES, languageSchema, type Language } from '../../../src/features/accounts/profile';
import { extractInviteCode } from '../../../src/features/groups/inviteCode';
import { region, smtpUrl } from '../settings';
import { createAppleAssociation, createAssetLinks } from './associationFiles';
import { renderDeletionPage, submitDeletionForm } from './deletionPage';
import { getPageTexts } from './getPageTexts';
import { renderHomePage, renderInvitePage, renderLegalPage } from './staticPages';

const HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  // The address of an invite page holds its code.
  'Referrer-Policy': 'no-referrer',
  Vary: 'Accept-Language',
};

function selectLanguage(request: Request): Language {
  const requested = request.query.lang ?? request.acceptsLanguages(...LANGUAGES);
  return languageSchema.catch('en').parse(requested);
}

/** Returns a document, an object to send as JSON, or null for an unknown `path`. */
function getResource(path: string, language: Language): string | object | null {
  switch (path) {
    case '':
      return renderHomePage(language);
    case 'privacy':
    case 'terms':
      return renderLegalPage(language, path);
    case 'delete-account':
      return renderDeletionPage(language);
    case '.well-known/assetlinks.json':
      return createAssetLinks();
    case '.well-known/apple-app-site-association':
      return createAppleAssociation();
    default: {
      const inviteCode = /^join\/\w{8}\b/.test(path) && extractInviteCode(path);
      return inviteCode ? renderInvitePage(language, inviteCode) : null;
    }
  }
}

/** Serves the whole invite host, through the Hosting rewrite in firebase.json. */
export const invitePages = onRequest({ region, secrets: [smtpUrl] }, async (request, response) => {
  const path = request.path.replace(/^\/|\/$/g, '');
  const language = selectLanguage(request);
  response.set(HEADERS);

  if (request.method === 'POST' && path === 'delete-account') {
    response.set('Cache-Control', 'no-store').send(await submitDeletionForm(language, request));
    return;
  }
  const resource = getResource(path, language);
  if (resource) response.set('Cache-Control', 'public, max-age=3600').send(resource);
  else response.status(404).send(renderHomePage(language, getPageTexts(language).notFound));
});
