import { AnnotationEditorScreen } from './AnnotationEditorScreen.jsx';
import { AttachmentViewerScreen } from './AttachmentViewerScreen.jsx';
import { ScanEditorScreen } from './ScanEditorScreen.jsx';

// On iOS, a drag to the right would otherwise leave these screens.
export const routes = [
  {
    name: 'AttachmentViewer',
    component: AttachmentViewerScreen,
    options: { fullScreenGestureEnabled: false },
  },
  {
    name: 'AnnotationEditor',
    component: AnnotationEditorScreen,
    options: { gestureEnabled: false },
  },
  { name: 'ScanEditor', component: ScanEditorScreen, options: { gestureEnabled: false } },
];
