import { registerRootComponent } from 'expo';
import { createApp } from './App.jsx';
import { createStoreBilling } from './billing/storeBilling.js';
import { device } from './src/device/index.js';

// Without this variable, the app asks for a server's address before its first upload.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

registerRootComponent(createApp({ billing: createStoreBilling(), device, serverUrl }));
