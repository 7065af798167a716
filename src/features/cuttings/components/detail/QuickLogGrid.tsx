import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Cutting } from '../../../../domain/records';
import { EVENT_APPEARANCES } from '../../../../shared/eventAppearance';
import { useLayout } from '../../../../shared/hooks/useLayout';
import { createStyles } from '../../../../shared/theme/createStyles';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { FormSheet } from '../../../../shared/ui/FormSheet';
import { Icon } from '../../../../shared/ui/Icon';
import { useAppDispatch } from '../../../../store/hooks';
import { quickLogEvent } from './detailThunks';
import { NoteForm } from './NoteForm';

const ACTIVE_TYPES = [
  'water_change',
  'first_roots',
  'new_leaf',
  'root_check',
  'ready_to_pot',
  'potted',
  'note',
  'photo',
] as const;
const ARCHIVED_TYPES = ['note', 'photo'] as const;
/** Above this scale, a word no longer fits a quarter of a phone's width. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.25;

interface QuickLogGridProps {
  cutting: Cutting;
  onAddPhoto: () => void;
  onPottedUp: () => void;
}

export function QuickLogGrid({ cutting, onAddPhoto, onPottedUp }: QuickLogGridProps) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { fontScale } = useLayout();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const closeNote = () => setIsNoteOpen(false);

  function handlePress(type: (typeof ACTIVE_TYPES)[number]) {
    switch (type) {
      case 'photo':
        return onAddPhoto();
      case 'note':
        return setIsNoteOpen(true);
      case 'potted':
        return onPottedUp();
      default:
        void dispatch(quickLogEvent(cutting.id, type));
    }
  }

  return (
    <View style={styles.grid}>
      {(cutting.archived ? ARCHIVED_TYPES : ACTIVE_TYPES).map(type => (
        <AppPressable
          key={type}
          aria-label={t(`common:eventType.${type}`)}
          onPress={() => handlePress(type)}
          style={[styles.button, fontScale > MAX_FOUR_COLUMN_FONT_SCALE && styles.wideButton]}
        >
          <Icon
            name={EVENT_APPEARANCES[type].icon}
            color={EVENT_APPEARANCES[type].tint}
            size={24}
          />
          <View style={styles.label}>
            <AppText variant="captionStrong" align="center">
              {t(`common:eventType.${type}`)}
            </AppText>
          </View>
        </AppPressable>
      ))}
      {isNoteOpen && (
        <FormSheet title={t('entry.addNote')} onClose={closeNote}>
          {onDirtyChange => (
            <NoteForm cuttingId={cutting.id} onDirtyChange={onDirtyChange} onSaved={closeNote} />
          )}
        </FormSheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: 72,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  wideButton: { flexBasis: '40%' },
  label: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
}));
