import { MinutesAttendeesScreen } from './MinutesAttendeesScreen.jsx';
import { MinutesDetailsScreen } from './MinutesDetailsScreen.jsx';
import { MinutesEditorScreen } from './MinutesEditorScreen.jsx';
import { TranscriptScreen } from './transcript/TranscriptScreen.jsx';

export const routes = [
  { name: 'MinutesEditor', component: MinutesEditorScreen },
  { name: 'MinutesDetails', component: MinutesDetailsScreen },
  { name: 'MinutesAttendees', component: MinutesAttendeesScreen },
  { name: 'Transcript', component: TranscriptScreen },
];
