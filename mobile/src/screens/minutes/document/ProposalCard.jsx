import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { SourceButton } from '../SourceButton.jsx';
import { LineLabel } from './LineLabel.jsx';

/**
 * Frames something that the engine detected, and that is not part of the minutes until it is accepted.
 * `acceptAction` and `dismissAction` hold the props of a Button.
 */
export function ProposalCard({ icon, title, segmentIds, acceptAction, dismissAction, children }) {
  return (
    <View className="gap-3 rounded-card border border-dashed border-outline bg-background px-4 pb-4">
      <View>
        <LineLabel icon={icon} color="warning" label={title}>
          <SourceButton segmentIds={segmentIds} />
        </LineLabel>
        <View className="gap-1">{children}</View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" size="small" className="max-w-full grow" {...dismissAction} />
        <Button variant="tinted" size="small" className="max-w-full grow" {...acceptAction} />
      </View>
    </View>
  );
}
