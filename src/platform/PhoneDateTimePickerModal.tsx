import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useFormatters } from '../shared/format/useFormatters';
import { createStyles } from '../shared/theme/createStyles';
import { useTheme } from '../shared/theme/useTheme';
import { AppText } from '../shared/ui/AppText';
import { Button } from '../shared/ui/Button';

/**
 * iOS's picker, which has no frame of its own. A native modal presents above any `Sheet` and keeps
 * the wheel's drags away from the sheet's pan gesture.
 */
export function PhoneDateTimePickerModal({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation(['ui', 'common']);
  const styles = useStyles();
  const { colors, isDark, spacing } = useTheme();
  const { localeTag } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View onAccessibilityEscape={onCancel} style={styles.container}>
        <Pressable accessible={false} onPress={onCancel} style={styles.scrim} />
        <View style={[styles.panel, { paddingBottom: bottom + spacing.sm }]}>
          <View style={styles.toolbar}>
            <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
            <AppText role="heading" variant="heading" align="center" style={styles.title}>
              {title}
            </AppText>
            <Button variant="text" label={t('done')} onPress={() => onConfirm(selectedValue)} />
          </View>
          <ScrollView bounces={false} contentContainerStyle={styles.picker}>
            <NativeDateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              // An explicit locale would override the phone's 24-hour setting on the time wheel.
              locale={mode === 'date' ? localeTag : undefined}
              value={selectedValue}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              accentColor={colors.primary}
              themeVariant={isDark ? 'dark' : 'light'}
              onValueChange={(_event, date) => setSelectedValue(date)}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    maxHeight: '90%',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  title: { flex: 1 },
  picker: { alignItems: 'center' },
}));
