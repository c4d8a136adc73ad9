import Briefcase from 'lucide-react-native/icons/briefcase';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Detail } from '../../components/Detail.jsx';
import { formatPosition } from './formatPosition.js';

export function ProjectFacts({ project }) {
  const location = project.siteAddress || formatPosition(project);
  if (!location && !project.clientName) return null;
  return (
    <View className="gap-1">
      {Boolean(location) && <Detail icon={MapPin} text={location} />}
      {Boolean(project.clientName) && <Detail icon={Briefcase} text={project.clientName} />}
    </View>
  );
}
