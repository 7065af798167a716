import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CuttingAggregate } from '../../../domain/aggregate';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { showNotice } from '../../../store/feedback/feedbackThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteCutting } from '../../../store/library/cuttingThunks';
import { selectAggregate } from '../../../store/library/librarySelectors';
import { CuttingDetail } from '../components/detail/CuttingDetail';
import { MissingCutting } from '../components/MissingCutting';

export function CuttingDetailScreen({ route, navigation }: RootScreenProps<'CuttingDetail'>) {
  const { cuttingId, segment = 'journal' } = route.params;
  const { t } = useTranslation('cuttingDetail');
  const dispatch = useAppDispatch();
  const storedAggregate = useAppSelector(state => selectAggregate(state, cuttingId));
  // Stays on screen during the exit animation, when the store no longer has the cutting.
  const [deletedAggregate, setDeletedAggregate] = useState<CuttingAggregate>();
  const aggregate = storedAggregate ?? deletedAggregate;

  if (!aggregate) {
    return <MissingCutting onBack={navigation.goBack} />;
  }

  const deleteAndGoBack = async () => {
    setDeletedAggregate(aggregate);
    const result = await dispatch(deleteCutting(cuttingId));
    if (result.status === 'saved') {
      dispatch(showNotice(t('delete.done', { name: aggregate.cutting.parentPlant })));
      navigation.goBack();
    } else {
      setDeletedAggregate(undefined);
    }
    return result;
  };

  return (
    <CuttingDetail
      key={cuttingId}
      aggregate={aggregate}
      segment={segment}
      onSegmentChange={value => navigation.setParams({ segment: value })}
      onDelete={deleteAndGoBack}
    />
  );
}
