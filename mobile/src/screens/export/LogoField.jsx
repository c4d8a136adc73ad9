import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { FieldFrame } from '../../components/FieldFrame.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { useMessages } from '../../components/useMessages.js';
import { usePickLogoMutation } from '../../store/logo.js';

export function LogoField({ logoKey, updateCompany }) {
  const { t } = useTranslation();
  const { showUndo, reportFailure } = useMessages();
  const [pickLogo, { isLoading }] = usePickLogoMutation();

  async function removeLogo() {
    const { error } = await updateCompany({ logoKey: null });
    if (!error) showUndo(t('export.design.logoRemoved'), () => updateCompany({ logoKey }));
  }

  return (
    <FieldFrame label={t('export.design.logo')}>
      <View className="flex-row items-center gap-2">
        <Button
          icon={ImagePlus}
          label={logoKey ? t('export.design.changeLogo') : t('export.design.chooseLogo')}
          variant="secondary"
          size="small"
          className="flex-1"
          isLoading={isLoading}
          onPress={() => reportFailure(pickLogo())}
        />
        {logoKey && (
          <IconButton icon={Trash} label={t('export.design.removeLogo')} onPress={removeLogo} />
        )}
      </View>
    </FieldFrame>
  );
}
