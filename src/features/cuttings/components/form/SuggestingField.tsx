import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { findNameSuggestions } from '../../../../domain/nameSuggestions';
import { LIMITS } from '../../../../domain/records';
import { spacing } from '../../../../shared/theme/tokens';
import { ChipRow } from '../../../../shared/ui/ChipRow';
import { FilterChip } from '../../../../shared/ui/FilterChip';
import { TextField } from '../../../../shared/ui/TextField';
import { useAppSelector } from '../../../../store/hooks';
import { selectLocationGroups, selectPlantGroups } from '../../../../store/library/nameSelectors';
import type { CuttingFormControl } from '../../hooks/useCuttingForm';

const GROUP_SELECTORS = { parentPlant: selectPlantGroups, location: selectLocationGroups };

interface SuggestingFieldProps {
  control: CuttingFormControl;
  name: keyof typeof GROUP_SELECTORS;
  autoFocus?: boolean;
}

/** A text field above chips with the matching values of the user's other cuttings. */
export function SuggestingField({ control, name, autoFocus }: SuggestingFieldProps) {
  const { t } = useTranslation('cuttingForm');
  const { field, fieldState } = useController({ control, name });
  const groups = useAppSelector(GROUP_SELECTORS[name]);
  const suggestions = findNameSuggestions(groups.values(), field.value);

  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        label={t(name)}
        placeholder={t(`${name}Placeholder`)}
        value={field.value}
        error={fieldState.error?.message}
        characterLimit={LIMITS.nameLength}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(suggestion => (
            <FilterChip
              key={suggestion}
              role="button"
              label={suggestion}
              accessibilityLabel={t('useSuggestion', { name: suggestion })}
              onPress={() => {
                field.onChange(suggestion);
                Keyboard.dismiss();
              }}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
