import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { joinParts } from '@chalkline/domain/text';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Card } from '../../../components/Card.jsx';
import { Text } from '../../../components/Text.jsx';

const UNLABELED_KINDS = ['text', 'paragraphs', 'choice', 'count'];

function formatSection({ columns, rows, isList }) {
  const formatCell = (text, index) =>
    !text || UNLABELED_KINDS.includes(columns[index].kind)
      ? text
      : `${columns[index].label}: ${text}`;
  const lines = rows.flatMap((texts) => (isList ? joinParts(...texts) : texts.map(formatCell)));
  return lines.filter(Boolean).join('\n');
}

/** What a signature would confirm, short enough to be read when the phone is handed over. */
export function WordingSummary({ snapshot: { minutesId, type, language, sections, openItems } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defectsLabel } = getMinutesType(type);
  const entries = [
    ...sections.map((section) => ({ label: section.label, text: formatSection(section) })),
    defectsLabel && {
      label: defectsLabel[language],
      text: t('sections.signatures.itemCount', { count: openItems.length }),
    },
  ].filter((entry) => entry?.text);

  return (
    <Card isHighlighted contentClassName="gap-3 px-4 pb-1 pt-4">
      {entries.map(({ label, text }) => (
        <View key={label}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text>{text}</Text>
        </View>
      ))}
      <Button
        variant="plain"
        size="small"
        icon={FileText}
        className="-ml-3 -mt-2 self-start"
        label={t('sections.signatures.readAll')}
        onPress={() => navigation.navigate('Export', { minutesId, intent: 'share' })}
      />
    </Card>
  );
}
