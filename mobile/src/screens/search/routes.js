import { ProjectDecisionsScreen } from './ProjectDecisionsScreen.jsx';
import { SearchScreen } from './SearchScreen.jsx';

export const routes = [
  { name: 'Search', component: SearchScreen },
  { name: 'ProjectDecisions', component: ProjectDecisionsScreen },
];
