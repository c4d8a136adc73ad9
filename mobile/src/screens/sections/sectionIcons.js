import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Construction from 'lucide-react-native/icons/construction';
import Forklift from 'lucide-react-native/icons/forklift';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';

const SECTION_ICONS = {
  weather: CloudSun,
  workingHours: Clock,
  workforce: Users,
  plant: Forklift,
  deliveries: Truck,
  workDone: BrickWall,
  obstructions: Construction,
  instructions: Megaphone,
  incidents: TriangleAlert,
  scope: BrickWall,
  result: BadgeCheck,
  reservations: Scale,
  warranty: ShieldCheck,
};

export function getSectionIcon(sectionKey) {
  return SECTION_ICONS[sectionKey] ?? StickyNote;
}
