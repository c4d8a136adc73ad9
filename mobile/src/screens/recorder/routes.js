import { ImportAudioScreen } from './ImportAudioScreen.jsx';
import { RecorderScreen } from './RecorderScreen.jsx';
import { RecordingDetailsScreen } from './RecordingDetailsScreen.jsx';

export const routes = [
  { name: 'Recorder', component: RecorderScreen },
  { name: 'RecordingDetails', component: RecordingDetailsScreen },
  { name: 'ImportAudio', component: ImportAudioScreen },
];
