import account from './account.json';
import attachments from './attachments.json';
import common from './common.json';
import errors from './errors.json';
import exportTexts from './export.json';
import handover from './handover.json';
import minutes from './minutes.json';
import openItems from './openItems.json';
import projects from './projects.json';
import recorder from './recorder.json';
import search from './search.json';
import sections from './sections.json';
import series from './series.json';
import settings from './settings.json';
import tour from './tour.json';

export default {
  account,
  attachments,
  common,
  errors,
  export: exportTexts,
  handover,
  minutes,
  openItems,
  projects,
  recorder,
  search,
  sections,
  series,
  settings,
  tour,
};
