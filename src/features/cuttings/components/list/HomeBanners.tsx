import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../shared/theme/tokens';
import { StorageBanner } from '../../../library/StorageBanner';
import { NotificationBanner } from '../../../reminders/components/NotificationBanner';
import { PauseBanner } from '../../../reminders/components/PauseBanner';

export function HomeBanners() {
  return (
    <View style={styles.banners}>
      <StorageBanner />
      <PauseBanner />
      <NotificationBanner />
      {/* The gap above this view is the bottom margin, which is absent when no banner is shown. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.md } });
