import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { getCuttingName } from '../../../i18n/labels';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { spacing } from '../../../shared/theme/tokens';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { useEdgeOnlyBackSwipe } from '../hooks/useEdgeOnlyBackSwipe';
import { useTimeline } from '../hooks/useTimeline';

export interface PhotoSeriesProps {
  /** At least two, oldest first. */
  entries: readonly TimelineEntry[];
}

interface PhotoSeriesScreenProps {
  cuttingId: string;
  title: string;
  Content: ComponentType<PhotoSeriesProps>;
}

/** The frame of a screen that needs two photos. Sync can delete them while it is open. */
export function PhotoSeriesScreen({ cuttingId, title, Content }: PhotoSeriesScreenProps) {
  const { t } = useTranslation('photos');
  const { t: tCommon } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { cutting, entries } = useTimeline(cuttingId);
  useEdgeOnlyBackSwipe();
  const goBack = () => navigation.goBack();
  const subtitle = cutting && getCuttingName(tCommon, cutting);

  return (
    <Screen header={<Header title={title} subtitle={subtitle} onBack={goBack} />}>
      {entries.length < 2 ? (
        <EmptyState
          illustration={<CuttingIllustration method={cutting?.method ?? 'water'} stage={1} />}
          title={t('tooFewTitle')}
          message={t('tooFewMessage')}
          action={{ label: t('backToPhotos'), onPress: goBack }}
        />
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
        >
          <Content entries={entries} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md },
});
