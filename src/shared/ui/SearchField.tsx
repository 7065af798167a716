import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

/** Styled for the `Header` or another surface. */
export function SearchField({ value, onChangeText, placeholder, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={t('search')}
        placeholder={placeholder ?? t('search')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  input: { flex: 1 },
}));
