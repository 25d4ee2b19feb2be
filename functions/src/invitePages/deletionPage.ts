import { getAuth } from 'firebase-admin/auth';
import { logger } from 'firebase-functions';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import { emailSchema } from '../../../src/features/accounts/credentials';
import { emailCodeSchema } from '../../../src/features/accounts/emailCode';
import type { Language } from '../../../src/features/accounts/profile';
import { AppError, getErrorReason, type ErrorReason } from '../../../src/features/errors/AppError';
import { auth } from '../../../src/i18n/catalogues/auth';
import { emailCode } from '../../../src/i18n/catalogues/emailCode';
import { errors } from '../../../src/i18n/catalogues/errors';
import { settings } from '../../../src/i18n/catalogues/settings';
import { deleteAccountData } from '../accounts/deleteAccountData';
import { redeemEmailCode } from '../emailCode/redeemEmailCode';
import { sendEmailCode } from '../emailCode/sendEmailCode';
import { getNetworkId } from '../limits/getNetworkId';
import { getPageTexts } from './getPageTexts';
import { html, type Html } from './html';
import { renderPage } from './renderPage';
import { renderSections } from './staticPages';

const formSchema = z
  .object({ email: z.string(), code: z.string().optional(), resend: z.string().optional() })
  .catch({ email: '' });

/** The first step has no `code` field; the second has one, and `resend` if it asks for a new code. */
type Form = z.infer<typeof formSchema>;

function renderEmailFields(language: Language, email: string): Html {
  return html`<p>${getPageTexts(language).deletionHint}</p>
    <label>
      ${auth[language].email}
      <input name="email" type="email" autocomplete="email" dir="ltr" required value="${email}" />
    </label>
    <button class="button">${emailCode[language].send}</button>`;
}

function renderCodeFields(language: Language, email: string): Html {
  return html`<h2>${emailCode[language].enterTitle}</h2>
    <p>${emailCode[language].enterSubtitle.replace('{{email}}', () => email)}</p>
    <input name="email" type="hidden" value="${email}" />
    <label>
      ${emailCode[language].code}
      <input name="code" inputmode="numeric" autocomplete="one-time-code" dir="ltr" required />
    </label>
    <p>${settings[language].deleteMessage}</p>
    <button class="button danger">${settings[language].deleteConfirm}</button>
    <button class="button plain" name="resend" formnovalidate>
      ${emailCode[language].resend}
    </button>`;
}

export function renderDeletionPage(
  language: Language,
  { email, code }: Form = { email: '' },
  reason?: ErrorReason,
): string {
  const texts = settings[language];
  const renderFields = code === undefined ? renderEmailFields : renderCodeFields;
  return renderPage(language, {
    title: texts.deleteAccount,
    content: html`<form method="post">
        ${reason !== undefined && html`<p role="alert">${errors[language][reason]}</p>`}
        ${renderFields(language, email)}
      </form>
      ${renderSections([
        { heading: texts.deleteData, text: getPageTexts(language).deletedData },
        { heading: texts.deleteParts, text: texts.deletePartsHint },
        { heading: texts.deleteGroups, text: texts.deleteGroupsHint },
      ])}`,
  });
}

async function advanceDeletion(
  language: Language,
  form: Form,
  networkId: string | null,
): Promise<string> {
  const email = emailSchema.safeParse(form.email).data;
  if (!email) throw new AppError('emailInvalid');
  if (form.code === undefined || form.resend !== undefined) {
    await sendEmailCode(email, language, networkId);
    return renderDeletionPage(language, { email, code: '' });
  }

  const code = emailCodeSchema.safeParse(form.code).data;
  if (!code) throw new AppError('emailCodeFormat');
  await redeemEmailCode(email, code);
  const [account] = (await getAuth().getUsers([{ email }])).users;
  if (account) await deleteAccountData(account.uid);
  return renderPage(language, {
    title: settings[language].deleted,
    lead: html`<p>${getPageTexts(language).deletionDone}</p>`,
  });
}

/** Handles a posted step of the form, and returns the next page or a step with its error. */
export async function submitDeletionForm(language: Language, request: Request): Promise<string> {
  const form = formSchema.parse(request.body);
  try {
    return await advanceDeletion(language, form, getNetworkId(request.get('X-Forwarded-For')));
  } catch (error) {
    if (!(error instanceof AppError)) logger.error('The account deletion form failed.', error);
    const reason = getErrorReason(error);
    // A double tap posts the first step twice, and the first post has mailed a code.
    const code = reason === 'emailCodeMinuteLimit' ? '' : form.code;
    return renderDeletionPage(language, { email: form.email, code }, reason);
  }
}
