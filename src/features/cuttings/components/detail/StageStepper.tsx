import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STAGES, type Stage } from '../../../../domain/records';
import { createStyles } from '../../../../shared/theme/createStyles';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { Icon } from '../../../../shared/ui/Icon';
import { StageSheet, type StageSheetProps } from './StageSheet';

function StageDot({ stage, currentStage }: { stage: Stage; currentStage: Stage }) {
  const styles = useStyles();
  const isReached = stage <= currentStage;
  return (
    <View style={stage === currentStage && styles.currentRing}>
      <View style={[styles.dot, isReached && styles.reached]}>
        {stage < currentStage ? (
          <Icon name="check" color="onAccent" size={16} />
        ) : (
          <AppText
            variant="captionStrong"
            color={isReached ? 'onAccent' : 'textSecondary'}
            maxFontSizeMultiplier={1.25}
          >
            {stage}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function StageStepper({ cutting, onPotted }: Pick<StageSheetProps, 'cutting' | 'onPotted'>) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const position = { stage: cutting.stage, total: STAGES.length };
  const nextStage = STAGES.find(stage => stage > cutting.stage);

  return (
    <>
      <AppPressable
        aria-label={t('stage.accessibilityLabel', {
          ...position,
          name: t(`common:stage.${cutting.stage}`),
        })}
        accessibilityHint={t('stage.change')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText variant="label">{t('stage.position', position)}</AppText>
            {nextStage && !cutting.archived && (
              <AppText variant="secondary" color="textSecondary">
                {t('stage.next', { name: t(`common:stage.${nextStage}`) })}
              </AppText>
            )}
          </View>
          <Icon name="chevron-right" color="textSecondary" size={18} />
        </View>
        <View style={styles.row}>
          {STAGES.map((stage, index) => (
            <Fragment key={stage}>
              {index > 0 && (
                <View style={[styles.line, stage <= cutting.stage && styles.reached]} />
              )}
              <StageDot stage={stage} currentStage={cutting.stage} />
            </Fragment>
          ))}
        </View>
      </AppPressable>
      <StageSheet
        cutting={cutting}
        isOpen={isSheetOpen}
        onPotted={onPotted}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  dot: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  currentRing: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.accent },
  line: { flex: 1, height: 2, backgroundColor: colors.outline },
  reached: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
