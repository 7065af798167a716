import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';

interface ChartCardProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function ChartCard({ title, subtitle, children }: ChartCardProps) {
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
