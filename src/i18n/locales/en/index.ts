import app from './app.json';
import archive from './archive.json';
import backup from './backup.json';
import common from './common.json';
import csv from './csv.json';
import cuttingDetail from './cuttingDetail.json';
import cuttingForm from './cuttingForm.json';
import home from './home.json';
import insights from './insights.json';
import photos from './photos.json';
import purchase from './purchase.json';
import reminders from './reminders.json';
import settings from './settings.json';
import sync from './sync.json';
import ui from './ui.json';

export const en = {
  app,
  archive,
  backup,
  common,
  csv,
  cuttingDetail,
  cuttingForm,
  home,
  insights,
  photos,
  purchase,
  reminders,
  settings,
  sync,
  ui,
};
