import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findBestMethod } from '../../../domain/insights/advice';
import type { Insights } from '../../../domain/insights/computeInsights';
import { MIN_SAMPLE_SIZE } from '../../../domain/insights/statistics';
import type { Method, Stage } from '../../../domain/records';
import { INITIAL_STAGE, READY_TO_POT_STAGE } from '../../../domain/stages';
import { normalizeText } from '../../../domain/text';
import { useLayout } from '../../../shared/hooks/useLayout';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';

interface Highlight {
  title: string;
  message: string;
  illustration: { method: Method; stage: Stage; seed?: string };
}

function getHighlight(t: TFunction<'insights'>, insights: Insights): Highlight | null {
  const { speedComparison, methods, overall } = insights;
  if (speedComparison) {
    const { plantName, fastest, slowest } = speedComparison;
    const { method } = fastest;
    return {
      title: t('highlight.fastestTitle', {
        plant: plantName,
        withMethod: t(`withMethod.${method}`),
      }),
      message: t('highlight.fastestMessage', {
        count: fastest.dayCount,
        slowestDays: slowest.dayCount,
        withMethod: t(`withMethod.${slowest.method}`),
        sampleSize: fastest.sampleSize + slowest.sampleSize,
      }),
      illustration: { method, stage: READY_TO_POT_STAGE, seed: normalizeText(plantName) },
    };
  }
  const bestMethod = findBestMethod(methods);
  if (bestMethod) {
    const { method, rootedCount, finishedCount } = bestMethod;
    return {
      title: t('highlight.bestTitle', { withMethod: t(`withMethod.${method}`) }),
      message: t('highlight.bestMessage', { part: rootedCount, total: finishedCount }),
      illustration: { method, stage: READY_TO_POT_STAGE },
    };
  }
  if (overall.successRate === null) {
    return {
      title: t('tooFewResults.title'),
      message: t('tooFewResults.message', { count: MIN_SAMPLE_SIZE - overall.finishedCount }),
      illustration: { method: 'water', stage: INITIAL_STAGE },
    };
  }
  return null;
}

/** The most specific conclusion that the results support, or what is missing for one. */
export function HighlightCard({ insights }: { insights: Insights }) {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const highlight = getHighlight(t, insights);
  if (!highlight) {
    return null;
  }
  return (
    <Card accessible style={[styles.card, !isLargeText && styles.row]}>
      <View style={styles.illustration}>
        <CuttingIllustration {...highlight.illustration} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{highlight.title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {highlight.message}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  illustration: { width: 64, height: 64, borderRadius: radii.control, overflow: 'hidden' },
  texts: { flexShrink: 1, gap: 2 },
}));
