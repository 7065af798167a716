import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { READY_TO_POT_STAGE } from '../../../domain/stages';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { AppText } from '../../../shared/ui/AppText';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { Sheet } from '../../../shared/ui/Sheet';
import { useAppSelector } from '../../../store/hooks';
import { selectVisibleAggregates } from '../../../store/library/librarySelectors';
import { useStartCutting } from '../../cuttings/hooks/useStartCutting';
import { LibraryGate } from '../../library/LibraryGate';
import { InsightsReport } from '../components/InsightsReport';

const RULE_KEYS = ['success', 'wait', 'batches', 'sampleSize'] as const;

export function InsightsScreen() {
  const { t } = useTranslation('insights');
  const startCutting = useStartCutting();
  const hasCuttings = useAppSelector(state => selectVisibleAggregates(state).length > 0);
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);

  const rulesButton = (
    <IconButton
      icon="information-outline"
      label={t('rules.title')}
      onPress={() => setIsRulesSheetOpen(true)}
    />
  );
  return (
    <Screen header={<Header title={t('title')} trailing={hasCuttings && rulesButton} />}>
      <LibraryGate>
        {hasCuttings ? (
          <InsightsReport />
        ) : (
          <EmptyState
            illustration={<CuttingIllustration method="leca" stage={READY_TO_POT_STAGE} />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), icon: 'plus', onPress: () => startCutting() }}
          />
        )}
      </LibraryGate>
      <Sheet
        isOpen={isRulesSheetOpen}
        title={t('rules.title')}
        onClose={() => setIsRulesSheetOpen(false)}
      >
        {RULE_KEYS.map(key => (
          <AppText key={key} color="textSecondary">
            {t(`rules.${key}`)}
          </AppText>
        ))}
      </Sheet>
    </Screen>
  );
}
