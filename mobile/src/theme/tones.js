import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** For each tone of a pill, banner or message: its colour token, classes and default icon. */
export const TONES = {
  neutral: { color: 'muted', fill: 'bg-subtle', border: 'border-border', icon: Info },
  accent: {
    color: 'accentText',
    fill: 'bg-highlight',
    border: 'border-accent-text/40',
    icon: Info,
  },
  success: {
    color: 'success',
    fill: 'bg-success-soft',
    border: 'border-success/40',
    icon: CircleCheck,
  },
  warning: {
    color: 'warning',
    fill: 'bg-warning-soft',
    border: 'border-warning/40',
    icon: TriangleAlert,
  },
  danger: {
    color: 'danger',
    fill: 'bg-danger-soft',
    border: 'border-danger/40',
    icon: CircleAlert,
  },
};
