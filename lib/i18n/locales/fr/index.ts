import account from './account.json';
import briefs from './briefs.json';
import common from './common.json';
import incident from './incident.json';
import liveTv from './liveTv.json';
import map from './map.json';
import news from './news.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import settings from './settings.json';
import signals from './signals.json';
import translation from './translation.json';

export const fr = {
  account,
  briefs,
  common,
  incident,
  liveTv,
  map,
  news,
  onboarding,
  paywall,
  settings,
  signals,
  translation,
};
