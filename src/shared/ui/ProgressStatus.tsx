import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface ProgressStatusProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
  hint: string;
}

/** The progress of a long job. Screen readers announce each new `label`. */
export function ProgressStatus({ label, percent, hint }: ProgressStatusProps) {
  const styles = useStyles();
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong">{label}</AppText>
      <ProgressBar label={label} progress={percent / 100} />
      <AppText variant="secondary" color="textSecondary">
        {hint}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ container: { gap: spacing.md } }));
