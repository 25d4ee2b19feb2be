import {
  disconnectPhone,
  openListenerPhone,
  openSampleDownloads,
  RECITATION_URLS,
} from '../support/recitationSteps';
import type { Scene } from '../support/scene';

/** Downloads in each state, then the mini player and the player sheet. */
export const runScene: Scene = async capture => {
  const phone = await openListenerPhone();
  await phone.openLink('halqa://downloads');
  await phone.waitForText('No recitations yet');
  await capture(phone, 'downloads-empty');
  await phone.page.route('**/sizes.json', route => route.fulfill({ status: 404 }));
  await openSampleDownloads(phone);
  await phone.waitForControl('Try again');
  await capture(phone, 'reciter-sizes-error');
  await phone.page.unroute('**/sizes.json');
  await phone.press('Try again');
  await phone.waitForText(/^0\sMB of/);
  await capture(phone, 'reciter-empty');
  await phone.press('Download all');
  await capture(phone, 'download-all');
  await phone.press('Cancel');

  await phone.page.route('**/2.mp3', route => route.fulfill({ status: 404 }));
  await phone.page.route('**/3.mp3', () => undefined);
  await phone.press('Download all');
  await phone.getByRole('dialog').getByRole('button', { name: 'Download all' }).click();
  await phone.waitForText('Failed downloads: 1');
  await capture(phone, 'reciter-downloading');
  await phone.press('Delete the recording of Al-Fatihah');
  await capture(phone, 'delete-surah');
  await phone.press('Cancel');
  await phone.press('Delete all');
  await capture(phone, 'delete-all');
  await phone.press('Cancel');
  await phone.press('Back');
  await capture(phone, 'downloads');
  await phone.press(/^Mishary Alafasy/);
  await phone.press(/^Cancel downloads/);

  await phone.press('Play Al-Fatihah');
  await phone.press(/^Open the player/);
  await phone.press('Repeat range', 'radio');
  await capture(phone, 'player-repeat-range');
  await phone.press('Repeat verse', 'radio');
  await phone.press('Next verse');
  await capture(phone, 'player');
  await phone.press(/^Reciter/);
  await capture(phone, 'player-reciters');
  await phone.press('Close');
  await phone.press(/^Speed/);
  await capture(phone, 'player-speeds');
  await phone.press('Close');
  await phone.press(/^Sleep timer/);
  await capture(phone, 'player-sleep-timer');
  await phone.press('20 minutes', 'radio');
  await phone.getByRole('button', 'Show verse').scrollIntoViewIfNeeded();
  await capture(phone, 'player-end');
  await phone.press('Show verse');
  await phone.waitForControl('Listen');
  await capture(phone, 'reader-playing');

  await phone.press('Pause');
  await phone.press('Back');
  await disconnectPhone(phone);
  await phone.press('Download An-Nisa');
  await phone.getByText(/^No connection\. Downloaded/).scrollIntoViewIfNeeded();
  await capture(phone, 'reciter-offline');
  await phone.press('Back');
  await phone.press('Back');
  await capture(phone, 'home-paused');
  await phone.press(/^Open the player/);
  await phone.press(/^Reciter/);
  await phone.press(/al-Husary/, 'radio');
  await phone.waitForControl('Try again');
  await capture(phone, 'player-failed');
  await phone.press('Close');
  await capture(phone, 'home-failed');
  await phone.setOffline(false);
  await phone.page.route(RECITATION_URLS, () => undefined);
  await phone.press('Try again');
  await capture(phone, 'home-loading');
};
