import { ServerAddressScreen } from './ServerAddressScreen.jsx';
import { SettingsScreen } from './SettingsScreen.jsx';

export const routes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'ServerAddress', component: ServerAddressScreen },
];
