import { DiaryCalendarScreen } from './diary/DiaryCalendarScreen.jsx';
import { DiaryExportScreen } from './diary/DiaryExportScreen.jsx';
import { SignaturePadScreen } from './signatures/SignaturePadScreen.jsx';
import { SignaturesScreen } from './signatures/SignaturesScreen.jsx';

export const routes = [
  { name: 'DiaryCalendar', component: DiaryCalendarScreen },
  { name: 'DiaryExport', component: DiaryExportScreen },
  { name: 'Signatures', component: SignaturesScreen },
  // On iOS, a stroke to the right would otherwise leave the screen.
  { name: 'SignaturePad', component: SignaturePadScreen, options: { gestureEnabled: false } },
];
