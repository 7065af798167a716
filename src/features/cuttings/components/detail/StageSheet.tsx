import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STAGES, type Cutting, type Stage } from '../../../../domain/records';
import { POTTED_STAGE } from '../../../../domain/stages';
import { normalizeText } from '../../../../domain/text';
import { CuttingIllustration } from '../../../../shared/illustration/CuttingIllustration';
import { createStyles } from '../../../../shared/theme/createStyles';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { Icon } from '../../../../shared/ui/Icon';
import { Sheet } from '../../../../shared/ui/Sheet';
import { runUndoableAction } from '../../../../store/feedback/undoThunks';
import { useAppDispatch } from '../../../../store/hooks';
import type { CommitResult } from '../../../../store/library/commitAction';
import { changeStage } from '../../../../store/library/cuttingThunks';

export interface StageSheetProps {
  cutting: Cutting;
  isOpen: boolean;
  /** Called once an active cutting's move to the Potted stage is stored. */
  onPotted: (result: CommitResult) => void;
  onClose: () => void;
}

export function StageSheet({ cutting, isOpen, onPotted, onClose }: StageSheetProps) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const seed = normalizeText(cutting.parentPlant);

  async function selectStage(stage: Stage) {
    const message = t('stage.changed', { name: t(`common:stage.${stage}`) });
    const result = await dispatch(runUndoableAction(changeStage(cutting.id, stage), message));
    if (result.status !== 'saved') {
      return;
    }
    onClose();
    if (stage === POTTED_STAGE && !cutting.archived) {
      onPotted(result);
    }
  }

  return (
    <Sheet isOpen={isOpen} isPadded={false} title={t('stage.change')} onClose={onClose}>
      <View role="radiogroup" style={styles.list}>
        {STAGES.map(stage => (
          <AppPressable
            key={stage}
            role="radio"
            aria-checked={stage === cutting.stage}
            aria-label={t(`common:stage.${stage}`)}
            accessibilityHint={t(`stage.description.${stage}`)}
            onPress={() => void selectStage(stage)}
            style={[styles.row, stage === cutting.stage && styles.selectedRow]}
          >
            <View style={styles.illustration}>
              <CuttingIllustration method={cutting.method} stage={stage} seed={seed} />
            </View>
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{t(`common:stage.${stage}`)}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`stage.description.${stage}`)}
              </AppText>
            </View>
            {stage === cutting.stage && <Icon name="check-circle" color="accent" size={24} />}
          </AppPressable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ tints, spacing, radii }) => ({
  list: { paddingHorizontal: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  selectedRow: { backgroundColor: tints.accent },
  illustration: { width: 60, height: 60, borderRadius: radii.control, overflow: 'hidden' },
  texts: { flex: 1 },
}));
