import Building from 'lucide-react-native/icons/building-2';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';

export const TABS = [
  {
    name: 'ProjectsTab',
    rootRouteName: 'Projects',
    labelKey: 'common.tabs.projects',
    icon: Building,
  },
  {
    name: 'OpenItemsTab',
    rootRouteName: 'OpenItems',
    labelKey: 'common.tabs.openItems',
    icon: ListChecks,
  },
  {
    name: 'SettingsTab',
    rootRouteName: 'Settings',
    labelKey: 'common.tabs.settings',
    icon: Settings,
  },
];

const TAB_BAR_ROUTE_NAMES = [...TABS.map((tab) => tab.rootRouteName), 'ProjectDetail'];

/** Other screens need the bottom edge for their own actions. */
export function hasTabBar(routeName) {
  return TAB_BAR_ROUTE_NAMES.includes(routeName);
}

export function hasRecordingBar(routeName) {
  return routeName !== 'Recorder';
}
