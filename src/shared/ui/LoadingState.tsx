import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { colors } = useTheme();
  const label = message ?? t('loading');
  return (
    <View accessible role="progressbar" aria-busy aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
}));
