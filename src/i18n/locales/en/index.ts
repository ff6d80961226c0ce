import common from './common.json';
import garden from './garden.json';
import plant from './plant.json';
import calendar from './calendar.json';
import reminders from './reminders.json';
import identify from './identify.json';
import weather from './weather.json';
import care from './care.json';
import learn from './learn.json';
import settings from './settings.json';
import backup from './backup.json';

export const en = {
  common,
  garden,
  plant,
  calendar,
  reminders,
  identify,
  weather,
  care,
  learn,
  settings,
  backup,
};
