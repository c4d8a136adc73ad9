import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { useListRecordsQuery } from '../../store/records.js';
import { AttachmentTile } from './AttachmentTile.jsx';

// The tiles sit inside a row of another list, so a long set is mounted in pages.
const PAGE_SIZE = 24;

/** Shows the attachments whose fields equal those of `where`. */
export function AttachmentTiles({ where }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: attachments = [] } = useListRecordsQuery({ entityName: 'attachment', where });
  const [limit, setLimit] = useState(PAGE_SIZE);
  if (attachments.length === 0) return null;

  // The newest stay visible, so that a photo shows as soon as it is added.
  const hiddenCount = Math.max(0, attachments.length - limit);
  const attachmentIds = attachments.map(({ id }) => id);
  return (
    <View className="gap-2">
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          size="small"
          label={t('attachments.showEarlier', { hiddenCount })}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
      <View className="-m-1 flex-row flex-wrap">
        {attachments.slice(hiddenCount).map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            number={hiddenCount + index + 1}
            onOpen={() =>
              navigation.navigate('AttachmentViewer', {
                attachmentId: attachment.id,
                attachmentIds,
              })
            }
          />
        ))}
      </View>
    </View>
  );
}
