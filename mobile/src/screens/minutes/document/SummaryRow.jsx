import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Card } from '../../../components/Card.jsx';
import { Detail } from '../../../components/Detail.jsx';
import { Pill } from '../../../components/Pill.jsx';
import { Text } from '../../../components/Text.jsx';
import { useIsReady, useMinutesRecord } from '../../../store/recordHooks.js';
import { useSpeakerText } from '../useSpeakerText.js';
import { useDocument, useReview } from './documentContext.js';

const COLLAPSED_ITEM_COUNT = 5;

const countLines = (lines, type) => lines.filter((line) => line.type === type).length;

function describeLines(lines, t) {
  return [
    t('minutes.summary.decisions', { count: countLines(lines, 'decision') }),
    t('minutes.summary.openItems', { count: countLines(lines, 'openItem') }),
  ];
}

function AgendaLink({ number, group: { agendaItemId, lines } }) {
  const { t } = useTranslation();
  const { minutesId, showRow } = useDocument();
  const agendaItem = useMinutesRecord('agendaItem', minutesId, agendaItemId);
  const resolveSpeakers = useSpeakerText(minutesId);
  const heading = resolveSpeakers(agendaItem?.heading ?? '') || t('minutes.lines.untitled');
  const [firstParagraph] = resolveSpeakers(agendaItem?.body ?? '').split('\n');
  const decisionCount = countLines(lines, 'decision');
  const openItemCount = countLines(lines, 'openItem');
  return (
    <Pressable
      role="link"
      aria-label={[heading, ...describeLines(lines, t)].join(', ')}
      onPress={() => showRow(agendaItemId)}
      className="min-h-12 flex-row gap-3 border-t border-accent-text/20 py-3 active:opacity-60"
    >
      <Text variant="label" color="accentText" isTabular>
        {number}
      </Text>
      <View className="w-0 flex-1">
        <View className="flex-row items-center gap-3">
          <Text weight="medium" numberOfLines={2} className="flex-1">
            {heading}
          </Text>
          {decisionCount > 0 && <Detail icon={Gavel} text={decisionCount} />}
          {openItemCount > 0 && <Detail icon={ListChecks} text={openItemCount} />}
        </View>
        {Boolean(firstParagraph) && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {firstParagraph}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

function ReviewPill() {
  const { t } = useTranslation();
  const { uncheckedCount } = useReview();
  const isReady = useIsReady(useDocument().minutesId);
  if (uncheckedCount > 0) {
    return (
      <Pill tone="warning" label={t('minutes.summary.marks', { markCount: uncheckedCount })} />
    );
  }
  return isReady ? <Pill tone="success" label={t('minutes.summary.checked')} /> : null;
}

/** The minutes at a glance. Each agenda item links to its text. */
export function SummaryRow() {
  const { t } = useTranslation();
  const { groups, markCount, uncheckedCount, restartCheck } = useReview();
  const [isExpanded, setIsExpanded] = useState(false);
  const agendaGroups = groups.filter(({ agendaItemId }) => agendaItemId);
  const visibleGroups = isExpanded ? agendaGroups : agendaGroups.slice(0, COLLAPSED_ITEM_COUNT);
  const totals = [
    t('minutes.summary.agendaItems', { count: agendaGroups.length }),
    ...describeLines(
      groups.flatMap(({ lines }) => lines),
      t,
    ),
  ];

  return (
    <Card isHighlighted contentClassName="px-4 pb-1 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" role="heading">
          {t('minutes.summary.title')}
        </Text>
        <ReviewPill />
      </View>
      <Text variant="caption" color="muted" className="mb-3 mt-1">
        {totals.join(' · ')}
      </Text>
      {visibleGroups.map((group, groupIndex) => (
        <AgendaLink key={group.agendaItemId} number={groupIndex + 1} group={group} />
      ))}
      {visibleGroups.length < agendaGroups.length && (
        <Button
          variant="plain"
          size="small"
          label={t('minutes.summary.showAll', { itemCount: agendaGroups.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {uncheckedCount === 0 && markCount > 0 && (
        <Button
          variant="plain"
          size="small"
          label={t('minutes.summary.checkAgain', { count: markCount })}
          onPress={restartCheck}
        />
      )}
    </Card>
  );
}
