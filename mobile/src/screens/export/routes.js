import { CompanyDesignScreen } from './CompanyDesignScreen.jsx';
import { ExportScreen } from './ExportScreen.jsx';
import { VersionPdfScreen } from './VersionPdfScreen.jsx';
import { VersionsScreen } from './VersionsScreen.jsx';

export const routes = [
  { name: 'Export', component: ExportScreen },
  { name: 'Versions', component: VersionsScreen },
  { name: 'VersionPdf', component: VersionPdfScreen },
  { name: 'CompanyDesign', component: CompanyDesignScreen },
];
