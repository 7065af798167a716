import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../shared/ui/Card';
import { SectionHeader } from '../../../shared/ui/SectionHeader';

/** A heading above a card. `children` are rows, with a `Divider` between each two. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionHeader title={title} />
      <Card isPadded={false}>{children}</Card>
    </View>
  );
}
