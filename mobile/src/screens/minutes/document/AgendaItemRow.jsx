import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { useMinutesRecord } from '../../../store/recordHooks.js';
import { useDefectsLabel } from '../../sections/useDefectsLabel.js';
import { SourceButton } from '../SourceButton.jsx';
import { useDocument } from './documentContext.js';
import { DocumentField } from './DocumentField.jsx';
import { LineMenuButton } from './LineMenuButton.jsx';

export function AgendaItemRow({ id, number, isNew }) {
  const { t } = useTranslation();
  const agendaItem = useMinutesRecord('agendaItem', useDocument().minutesId, id);
  if (!agendaItem) return null;

  const recordProps = { entityName: 'agendaItem', record: agendaItem };
  return (
    <View className="-mb-2 border-t border-border pt-1">
      <View className="mr-[5px] flex-row items-center">
        <Text
          variant="caption"
          weight="semibold"
          color="accentText"
          role="heading"
          className="flex-1"
        >
          {t('minutes.lines.agendaItemNumber', { number })}
        </Text>
        <SourceButton segmentIds={agendaItem.segmentIds} />
        <LineMenuButton entityName="agendaItem" id={id} />
      </View>
      <DocumentField
        {...recordProps}
        fieldName="heading"
        label={t('minutes.fields.heading')}
        textVariant="heading"
        isNew={isNew}
        className="-mt-2"
      />
      <DocumentField
        {...recordProps}
        fieldName="body"
        label={t('minutes.fields.body')}
        hasParagraphs
        className="-mt-3"
      />
    </View>
  );
}

export function OtherHeadingRow({ hasAgenda }) {
  const { t } = useTranslation();
  const defectsLabel = useDefectsLabel(useDocument().minutesId);
  return (
    <View className="border-t border-border pt-5">
      <Text variant="heading" role="heading">
        {defectsLabel ?? t(hasAgenda ? 'minutes.lines.other' : 'minutes.lines.withoutAgenda')}
      </Text>
    </View>
  );
}

export function CarriedHeadingRow({ heading }) {
  const { t } = useTranslation();
  return (
    <View className="border-t border-border pt-5">
      <Text variant="heading" role="heading">
        {heading}
      </Text>
      <Text variant="caption" color="muted">
        {t('minutes.lines.carriedHeading')}
      </Text>
    </View>
  );
}
