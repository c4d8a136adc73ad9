import { ExportOpenItemsScreen } from './ExportOpenItemsScreen.jsx';
import { ExportProjectScreen } from './ExportProjectScreen.jsx';
import { ImportOpenItemsScreen } from './ImportOpenItemsScreen.jsx';

export const routes = [
  { name: 'ImportOpenItems', component: ImportOpenItemsScreen },
  { name: 'ExportOpenItems', component: ExportOpenItemsScreen },
  { name: 'ExportProject', component: ExportProjectScreen },
];
