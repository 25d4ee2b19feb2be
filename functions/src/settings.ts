import { defineString } from 'firebase-functions/params';

// The Firebase CLI reads parameters from functions/.env.<projectId> and asks for missing ones.
export const region = defineString('FUNCTIONS_REGION', {
  default: 'europe-west1',
  description: 'Region of all functions; the app must be built with the same value.',
  input: {
    text: {
      validationRegex: /^[a-z]+-[a-z]+\d+$/,
      validationErrorMessage: 'FUNCTIONS_REGION must be a region id such as europe-west1.',
    },
  },
});
