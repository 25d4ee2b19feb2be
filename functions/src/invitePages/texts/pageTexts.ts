export type Section = { heading: string; text: string };

/** What the web pages say beyond the strings that they share with the app. */
export type PageTexts = {
  inviteTitle: string;
  openApp: string;
  installTitle: string;
  installHint: string;
  notFound: string;
  publisher: string;
  deletionHint: string;
  deletedData: string;
  deletionDone: string;
  privacy: Section[];
  terms: Section[];
};
