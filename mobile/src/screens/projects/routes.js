import { ProjectDetailScreen } from './ProjectDetailScreen.jsx';
import { ProjectFormScreen } from './ProjectFormScreen.jsx';
import { ProjectsScreen } from './ProjectsScreen.jsx';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen.jsx';
import { SyncProblemsScreen } from './SyncProblemsScreen.jsx';

export const routes = [
  { name: 'Projects', component: ProjectsScreen },
  { name: 'ProjectForm', component: ProjectFormScreen },
  { name: 'ProjectDetail', component: ProjectDetailScreen },
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
  { name: 'SyncProblems', component: SyncProblemsScreen },
];
