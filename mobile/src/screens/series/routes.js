import { ImportContactsScreen } from './ImportContactsScreen.jsx';
import { MeetingSetupScreen } from './MeetingSetupScreen.jsx';
import { ObjectionFormScreen } from './ObjectionFormScreen.jsx';
import { ObjectionsScreen } from './ObjectionsScreen.jsx';
import { PeopleScreen } from './PeopleScreen.jsx';
import { PersonFormScreen } from './PersonFormScreen.jsx';

export const routes = [
  { name: 'People', component: PeopleScreen },
  { name: 'PersonForm', component: PersonFormScreen },
  { name: 'ImportContacts', component: ImportContactsScreen },
  { name: 'MeetingSetup', component: MeetingSetupScreen },
  { name: 'Objections', component: ObjectionsScreen },
  { name: 'ObjectionForm', component: ObjectionFormScreen },
];
