import { defineType } from './defineType.js';

export const other = defineType({
  key: 'other',
  name: { en: 'Other', de: 'Sonstiges' },
  printedName: { en: 'Record', de: 'Vermerk' },
  hint: { en: 'Under a name of your own', de: 'Mit eigener Bezeichnung' },
  isRecurring: true,
  isNameable: true,
});
