import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ExportKind } from '../../../domain/csv/exportLayouts';
import { useTheme } from '../../../shared/theme/useTheme';
import { Divider } from '../../../shared/ui/Divider';
import type { IconName } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { exportCsv } from '../../../store/csv/exportCsv';
import { useAppDispatch } from '../../../store/hooks';

export function CsvRows() {
  const { t } = useTranslation('csv');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [runningKind, setRunningKind] = useState<ExportKind | null>(null);

  async function runExport(kind: ExportKind): Promise<void> {
    setRunningKind(kind);
    await dispatch(exportCsv(kind));
    setRunningKind(null);
  }

  function renderExportRow(kind: ExportKind, icon: IconName) {
    const isRunning = runningKind === kind;
    return (
      <ListRow
        icon={icon}
        title={t(`export.${kind}.title`)}
        subtitle={t(`export.${kind}.subtitle`)}
        trailing={isRunning && <ActivityIndicator aria-hidden color={colors.primary} />}
        aria-busy={isRunning}
        isDisabled={runningKind !== null}
        onPress={() => void runExport(kind)}
      />
    );
  }

  return (
    <>
      {renderExportRow('events', 'file-export-outline')}
      <Divider />
      {renderExportRow('cuttings', 'table-arrow-right')}
      <Divider />
      <ListRow
        icon="file-import-outline"
        title={t('import.title')}
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}
