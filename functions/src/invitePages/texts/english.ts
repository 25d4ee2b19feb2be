import type { PageTexts } from './pageTexts';

export const english: PageTexts = {
  inviteTitle: 'Let’s read together',
  openApp: 'Open in Halqa',
  installTitle: 'Don’t have Halqa yet?',
  installHint:
    'Install it for free. Then open this link again, or choose “Enter a code” under Groups.',
  notFound: 'This page doesn’t exist. If you opened an invite, ask for the link again.',
  publisher: 'Publisher',
  deletionHint:
    'In the app, open More and choose “Delete account”. You can also do it here: we will e-mail you a code to confirm that the account is yours.',
  deletedData:
    'Your name, e-mail address, reading history, badges, bookmarks, notifications, feedback and reports are erased at once.',
  deletionDone:
    'No Halqa account uses this address any more. Remove the app from your phone to erase the data there too.',
  privacy: [
    {
      heading: 'In short',
      text: 'Halqa is free. It shows no ads, contains no tracking and sells no data.',
    },
    {
      heading: 'What we store',
      text: 'Your e-mail address, name, language and theme, and a random identifier of your installation. Your groups, parts, pages read, reading days, badges, reading position, bookmarks and plan. Your notifications, the people you block, and the feedback and reports you send. We use these only to run Halqa for you and to prevent abuse. They can indicate your religion, and you give them voluntarily.',
    },
    {
      heading: 'What others see',
      text: 'Members of your groups see your name, your parts and your progress, never your e-mail address. Every signed-in user can see a public group’s name, description, progress and creator, and can join it.',
    },
    {
      heading: 'Your location',
      text: 'Prayer times are calculated on your phone. Your location is never sent to us.',
    },
    {
      heading: 'Service providers',
      text: 'Accounts and data are kept with Google Firebase, which may process them outside your country. A mail provider delivers sign-in codes. These providers, and the server from which you play or download recitations, see your IP address.',
    },
    {
      heading: 'How long we keep it',
      text: 'Until you delete your account. Parts that you finished then stay in their groups, without your name. Technical logs are kept for a limited time. When you ask for a code, we keep a hash of your IP address for about a day to prevent abuse.',
    },
    {
      heading: 'Your rights',
      text: 'You can change your name and delete your account in the app. For a copy of your data, a correction, an objection or to withdraw your consent, write to the address below. You can also complain to your data protection authority.',
    },
  ],
  terms: [
    {
      heading: 'Using Halqa',
      text: 'Halqa is free to use. Keep your sign-in details to yourself. Children need the permission of a parent or guardian.',
    },
    {
      heading: 'Respect for others',
      text: 'Names, group titles and descriptions must not be offensive, hateful, misleading, unlawful or advertising. Harassment is not tolerated. You are responsible for what you write, and you allow us to show it to the people it is meant for.',
    },
    {
      heading: 'Reports',
      text: 'You can report a group or a member and block a person in the app. A public group that three users report is hidden from Discover until we have reviewed it. We may remove content and close accounts that break these terms.',
    },
    {
      heading: 'Prayer times and texts',
      text: 'Prayer times and Hijri dates can differ from those of your mosque; in doubt, follow your mosque. Translations convey meanings and do not replace the Arabic text. The app’s credits name the sources.',
    },
    {
      heading: 'Availability',
      text: 'We work with care, but cannot promise that Halqa is always available or free of errors. Your statutory rights are not affected.',
    },
    {
      heading: 'Ending and changes',
      text: 'You can delete your account at any time. Changes to these terms are published on this page.',
    },
  ],
};
