import account from './account.json';
import alerts from './alerts.json';
import common from './common.json';
import compare from './compare.json';
import errors from './errors.json';
import forecast from './forecast.json';
import formation from './formation.json';
import home from './home.json';
import market from './market.json';
import matches from './matches.json';
import notifications from './notifications.json';
import player from './player.json';
import premium from './premium.json';
import report from './report.json';
import session from './session.json';
import settings from './settings.json';
import skills from './skills.json';
import squad from './squad.json';
import talent from './talent.json';
import tasks from './tasks.json';
import training from './training.json';
import valuation from './valuation.json';

export const en = {
  account,
  alerts,
  common,
  compare,
  errors,
  forecast,
  formation,
  home,
  market,
  matches,
  notifications,
  player,
  premium,
  report,
  session,
  settings,
  skills,
  squad,
  talent,
  tasks,
  training,
  valuation,
};
