import { defineType } from './defineType.js';

export const siteMeeting = defineType({
  key: 'site_meeting',
  name: { en: 'Site meeting', de: 'Baubesprechung' },
  hint: { en: 'Topics, decisions and open items', de: 'Themen, Festlegungen und offene Punkte' },
  icon: 'hardHat',
  isRecurring: true,
});
