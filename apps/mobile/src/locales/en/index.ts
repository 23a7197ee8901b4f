import { accountExport } from './accountExport';
import { auth } from './auth';
import { children } from './children';
import { common } from './common';
import { crashReports } from './crashReports';
import { dictation } from './dictation';
import { errors } from './errors';
import { essayCollections } from './essayCollections';
import { essays } from './essays';
import { fairyTales } from './fairyTales';
import { guardian } from './guardian';
import { home } from './home';
import { library } from './library';
import { moods } from './moods';
import { narration } from './narration';
import { pdf } from './pdf';
import { photos } from './photos';
import { settings } from './settings';
import { socialSignIn } from './socialSignIn';
import { stories } from './stories';
import { unsentWork } from './unsentWork';

export const en = {
  accountExport,
  auth,
  children,
  common,
  crashReports,
  dictation,
  errors,
  essayCollections,
  essays,
  fairyTales,
  guardian,
  home,
  library,
  moods,
  narration,
  pdf,
  photos,
  settings,
  socialSignIn,
  stories,
  unsentWork,
};
