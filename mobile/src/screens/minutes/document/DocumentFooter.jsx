import FileDown from 'lucide-react-native/icons/file-down';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Send from 'lucide-react-native/icons/send';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Text } from '../../../components/Text.jsx';
import { useRequireMember } from '../../../components/useRequireMember.js';
import { useIsReady } from '../../../store/recordHooks.js';
import { SourceContext, usePlayback } from '../playback/playbackContext.js';
import { SourcePanel } from '../playback/SourcePanel.jsx';
import { useDocument, useReview } from './documentContext.js';

function ToolbarButton({ icon, label, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 min-w-12 items-center justify-center active:opacity-60 min-[360px]:px-1"
    >
      <Icon icon={icon} />
      <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The main action is "Next to check" while marks are unchecked, and Send after that. */
export function DocumentFooter() {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { minutesId } = useDocument();
  const { uncheckedCount, checkNextMark } = useReview();
  const isReady = useIsReady(minutesId);
  const playback = usePlayback();
  const source = useContext(SourceContext);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const openExport = (intent) => requireMember({ name: 'Export', params: { minutesId, intent } });
  const exportAction = {
    icon: FileDown,
    label: t('minutes.exportPdf'),
    onPress: () => openExport('share'),
  };
  const sendAction = { icon: Send, label: t('minutes.send'), onPress: () => openExport('send') };
  const doneAction = {
    icon: KeyboardOff,
    label: t('common.done'),
    onPress: () => Keyboard.dismiss(),
  };

  function handleNextMark() {
    Keyboard.dismiss();
    if (source) playback.closeSource();
    checkNextMark();
  }

  function renderActions() {
    if (uncheckedCount > 0) {
      const toolbarActions = isKeyboardVisible ? [doneAction] : [exportAction, sendAction];
      return (
        <>
          {toolbarActions.map((action) => (
            <ToolbarButton key={action.label} {...action} />
          ))}
          <Button
            size="small"
            className="flex-1"
            label={t('minutes.nextToCheck', { markCount: uncheckedCount })}
            onPress={handleNextMark}
          />
        </>
      );
    }
    if (isKeyboardVisible)
      return <Button {...doneAction} variant="secondary" size="small" className="ml-auto" />;
    return (
      <>
        <Button {...exportAction} variant="secondary" size="small" className="shrink grow" />
        <Button
          {...sendAction}
          variant={isReady ? 'primary' : 'secondary'}
          size="small"
          className="min-w-32 grow"
        />
      </>
    );
  }

  return (
    <>
      {source && playback && <SourcePanel source={source} isCompact={isKeyboardVisible} />}
      <View className="flex-row gap-2">{renderActions()}</View>
    </>
  );
}
