import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../shared/ServicesContext';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { IconBadge } from '../../../shared/ui/IconBadge';
import { ListRow } from '../../../shared/ui/ListRow';
import { Sheet } from '../../../shared/ui/Sheet';

export function PrivacyRow() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { platform } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);
  const statements = [
    { icon: 'eye-off-outline', text: t('privacy.tracking') },
    { icon: 'cloud-lock-outline', text: t('privacy.sync') },
    { icon: 'image-outline', text: t(`privacy.photos.${platform}`) },
    { icon: 'trash-can-outline', text: t('privacy.deletion') },
  ] as const;

  return (
    <>
      <ListRow
        title={t('privacy.title')}
        subtitle={t('privacy.summary')}
        icon="shield-check-outline"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('privacy.title')} onClose={() => setIsOpen(false)}>
        {statements.map(({ icon, text }) => (
          <View key={icon} style={styles.statement}>
            <IconBadge icon={icon} tint="accent" />
            <AppText style={styles.text}>{text}</AppText>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  statement: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
}));
