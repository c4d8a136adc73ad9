import { contacts } from './contacts.js';
import './preview.css';
import { createApp } from '../../mobile/App.jsx';
import { device as phoneDevice } from '../../mobile/src/device/index.js';
import { database } from './database.js';
import { DateTimePicker } from './DateTimePicker.jsx';
import { files } from './files.js';
import { microphone } from './microphone.js';
import { notifications } from './notifications.js';
import { createPdfViewer } from './createPdfViewer.jsx';
import { createPictures } from './pictures.js';
import { createPrinter } from './printer.js';
import { sharing } from './sharing.js';
import { SingleTabGuard } from './SingleTabGuard.jsx';

/** Builds the app with browser adapters in place of the device parts that a browser lacks. */
export function createPreviewApp({ billing, serverUrl }) {
  const device = {
    ...phoneDevice,
    backgroundTasks: { registerSync: async () => {} },
    contacts,
    database,
    DateTimePicker,
    files,
    microphone,
    notifications,
    PdfViewer: createPdfViewer(serverUrl),
    pictures: createPictures(serverUrl),
    printer: createPrinter(serverUrl),
    secrets: phoneDevice.preferences,
    sharing,
  };
  const App = createApp({ billing, device, serverUrl });

  return function PreviewApp() {
    return (
      <SingleTabGuard>
        <App />
      </SingleTabGuard>
    );
  };
}
