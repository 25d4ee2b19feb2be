import { alerts } from './catalogues/alerts';
import { auth } from './catalogues/auth';
import { common } from './catalogues/common';
import { credits } from './catalogues/credits';
import { discover } from './catalogues/discover';
import { emailCode } from './catalogues/emailCode';
import { errors } from './catalogues/errors';
import { friday } from './catalogues/friday';
import { groupTools } from './catalogues/groupTools';
import { groups } from './catalogues/groups';
import { habits } from './catalogues/habits';
import { home } from './catalogues/home';
import { inbox } from './catalogues/inbox';
import { jawshan } from './catalogues/jawshan';
import { prayer } from './catalogues/prayer';
import { quran } from './catalogues/quran';
import { quranSearch } from './catalogues/quranSearch';
import { ramadan } from './catalogues/ramadan';
import { recitation } from './catalogues/recitation';
import { settings } from './catalogues/settings';
import { tour } from './catalogues/tour';

/** The strings of the app, by i18next namespace. */
export const CATALOGUES = {
  alerts,
  auth,
  common,
  credits,
  discover,
  emailCode,
  errors,
  friday,
  groupTools,
  groups,
  habits,
  home,
  inbox,
  jawshan,
  prayer,
  quran,
  quranSearch,
  ramadan,
  recitation,
  settings,
  tour,
};
