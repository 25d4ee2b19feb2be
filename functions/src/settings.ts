import { defineSecret, defineString } from 'firebase-functions/params';

type StringParameter = ReturnType<typeof defineString>;

function defineValidatedString(
  name: string,
  description: string,
  validationRegex: RegExp,
  defaultValue?: string,
): StringParameter {
  return defineString(name, {
    default: defaultValue,
    description,
    input: {
      text: { validationRegex, validationErrorMessage: `${name} must match ${validationRegex}.` },
    },
  });
}

// The Firebase CLI reads parameters from functions/.env.<projectId> and asks for missing ones.
export const region = defineValidatedString(
  'FUNCTIONS_REGION',
  'Region of all functions; the app must be built with the same value.',
  /^[a-z]+-[a-z]+\d+$/,
  'europe-west1',
);

/** Such as smtps://user:password@host:465. It holds a password, so Secret Manager stores it. */
export const smtpUrl = defineSecret('SMTP_URL');

export const senderEmail = defineValidatedString(
  'SENDER_EMAIL',
  'The address that sign-in codes are sent from.',
  /^\S+@\S+$/,
);

export const publisherName = defineValidatedString(
  'PUBLISHER_NAME',
  "The publisher's legal name, shown on the privacy and terms pages.",
  /\S/,
);

export const contactEmail = defineValidatedString(
  'CONTACT_EMAIL',
  'The address at which users reach the publisher.',
  /^\S+@\S+$/,
);

export const playStoreUrl = defineValidatedString(
  'PLAY_STORE_URL',
  "The app's page on Google Play.",
  /^https:\/\/\S+$/,
);

export const appStoreUrl = defineValidatedString(
  'APP_STORE_URL',
  "The app's page on the App Store.",
  /^https:\/\/\S+$/,
);

export const androidCertificateFingerprint = defineValidatedString(
  'ANDROID_CERTIFICATE_FINGERPRINT',
  'The SHA-256 fingerprint of the Play app signing key.',
  /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
);

export const appleTeamId = defineValidatedString(
  'APPLE_TEAM_ID',
  'The id of the Apple developer team that signs the app.',
  /^[0-9A-Z]{10}$/,
);
