import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '../mobile/App.jsx';
import { device } from '../mobile/src/device/index.js';
import { localBilling as billing } from './localBilling.js';
import { createPreviewApp } from './preview/createPreviewApp.jsx';

const isPreview = Platform.OS === 'web';

// The API runs on the machine that served this bundle.
const { hostname } = isPreview
  ? globalThis.location
  : new URL(`http://${Constants.expoConfig.hostUri}`);
const serverUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerRootComponent(
  isPreview ? createPreviewApp({ billing, serverUrl }) : createApp({ billing, device, serverUrl }),
);
