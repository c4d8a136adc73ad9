import { OpenItemDetailScreen } from './OpenItemDetailScreen.jsx';
import { OpenItemFormScreen } from './OpenItemFormScreen.jsx';
import { OpenItemsScreen } from './OpenItemsScreen.jsx';

export const routes = [
  { name: 'OpenItems', component: OpenItemsScreen },
  { name: 'OpenItemDetail', component: OpenItemDetailScreen },
  { name: 'OpenItemForm', component: OpenItemFormScreen },
];
