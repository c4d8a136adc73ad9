import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { backgroundTasks } from './backgroundTasks.js';
import { contacts } from './contacts.js';
import { database } from './database.js';
import { DateTimePicker } from './DateTimePicker.jsx';
import { documents } from './documents.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { hashing } from './hashing.js';
import { lifecycle } from './lifecycle.js';
import { location } from './location.js';
import { microphone } from './microphone.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { PdfViewer } from './PdfViewer.jsx';
import { pictures } from './pictures.js';
import { playback } from './playback.js';
import { printer } from './printer.js';
import { secrets } from './secrets.js';
import { sharing } from './sharing.js';

/** The phone's capabilities. The entry file passes them to `createApp`. */
export const device = {
  backgroundTasks,
  contacts,
  database,
  DateTimePicker,
  documents,
  files,
  haptics,
  hashing,
  lifecycle,
  location,
  microphone,
  network,
  notifications,
  PdfViewer,
  pictures,
  playback,
  preferences: AsyncStorage,
  printer,
  random: { createUuid: () => randomUUID() },
  secrets,
  sharing,
};
