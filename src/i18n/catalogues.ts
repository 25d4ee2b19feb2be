import { auth } from './catalogues/auth';
import { common } from './catalogues/common';
import { errors } from './catalogues/errors';
import { groups } from './catalogues/groups';
import { home } from './catalogues/home';
import { inbox } from './catalogues/inbox';
import { settings } from './catalogues/settings';

/** The strings of the app, by i18next namespace. */
export const CATALOGUES = {
  auth,
  common,
  errors,
  groups,
  home,
  inbox,
  settings,
};
