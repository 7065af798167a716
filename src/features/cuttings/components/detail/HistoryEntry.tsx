import { StyleSheet, View } from 'react-native';

import type { TintToken } from '../../../../shared/theme/tints';
import { spacing } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import type { IconName } from '../../../../shared/ui/Icon';
import { IconBadge } from '../../../../shared/ui/IconBadge';

interface HistoryEntryProps {
  icon: IconName;
  tint: TintToken;
  title: string;
  timestamp: string;
  note?: string | null;
}

/** The content of one History row. */
export function HistoryEntry({ icon, tint, title, timestamp, note }: HistoryEntryProps) {
  return (
    <View style={styles.entry}>
      <IconBadge icon={icon} tint={tint} size={40} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {timestamp}
        </AppText>
        {note ? <AppText style={styles.note}>{note}</AppText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  note: { marginTop: spacing.xs, fontSize: 15, lineHeight: 21 },
});
