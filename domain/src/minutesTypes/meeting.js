import { defineType } from './defineType.js';

export const meeting = defineType({
  key: 'meeting',
  name: { en: 'General meeting', de: 'Besprechung' },
  hint: {
    en: 'With the client, planners or authorities',
    de: 'Mit Bauherr, Planern oder Behörden',
  },
  icon: 'conversation',
  isRecurring: true,
  isNameable: true,
});
