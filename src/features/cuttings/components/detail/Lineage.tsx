import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDayCount } from '../../../../domain/cuttingActions';
import { findRelatives, type Relative } from '../../../../domain/lineage';
import type { Cutting } from '../../../../domain/records';
import { getCuttingName, joinLabels } from '../../../../i18n/labels';
import { Card } from '../../../../shared/ui/Card';
import { Divider } from '../../../../shared/ui/Divider';
import type { IconName } from '../../../../shared/ui/Icon';
import { ListRow } from '../../../../shared/ui/ListRow';
import { SectionHeader } from '../../../../shared/ui/SectionHeader';
import { selectToday } from '../../../../store/clock/clockSlice';
import { useAppSelector } from '../../../../store/hooks';
import { selectVisibleAggregates } from '../../../../store/library/librarySelectors';
import { useOpenRelative } from '../../hooks/useOpenRelative';

const COLLAPSED_ROW_COUNT = 3;

const RELATION_ICONS: Record<Relative['relation'], IconName> = {
  source: 'sprout-outline',
  splitFrom: 'layers-outline',
  splitInto: 'call-split',
  offspring: 'content-cut',
};

function RelativeRow({ relation, cutting }: Relative) {
  const { t } = useTranslation(['common', 'cuttingDetail']);
  const openRelative = useOpenRelative();
  const today = useAppSelector(selectToday);
  const title = joinLabels(getCuttingName(t, cutting), cutting.label);
  const relationLabel = t(`cuttingDetail:lineage.${relation}`);
  const status = cutting.archived
    ? t(`outcome.${cutting.outcome ?? 'none'}`)
    : t('dayNumber', { day: getDayCount(cutting, today) });

  return (
    <ListRow
      hasChevron
      icon={RELATION_ICONS[relation]}
      iconColor="accent"
      title={title}
      subtitle={joinLabels(relationLabel, status)}
      accessibilityLabel={`${relationLabel}: ${title}`}
      onPress={() => openRelative(cutting.id)}
    />
  );
}

/** Links to the related cuttings that still exist; renders nothing without any. */
export function Lineage({ cutting }: { cutting: Cutting }) {
  const { t } = useTranslation('cuttingDetail');
  const aggregates = useAppSelector(selectVisibleAggregates);
  const relatives = useMemo(() => findRelatives(cutting, aggregates), [cutting, aggregates]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (relatives.length === 0) {
    return null;
  }
  const visibleRelatives = isExpanded ? relatives : relatives.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {
    label: t('lineage.showAll', { total: relatives.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <View>
      <SectionHeader
        title={t('lineage.title')}
        action={visibleRelatives.length < relatives.length ? expandAction : undefined}
      />
      <Card isPadded={false}>
        {visibleRelatives.map((relative, index) => (
          <Fragment key={relative.cutting.id}>
            {index > 0 && <Divider />}
            <RelativeRow {...relative} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
