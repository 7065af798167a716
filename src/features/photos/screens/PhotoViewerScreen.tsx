import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { createStyles } from '../../../shared/theme/createStyles';
import { ThemeProvider } from '../../../shared/theme/ThemeProvider';
import { PhotoMenu } from '../components/PhotoMenu';
import { PhotoPager } from '../components/PhotoPager';
import { StartDateSheet } from '../components/StartDateSheet';
import { ViewerControls } from '../components/ViewerControls';
import { useEdgeOnlyBackSwipe } from '../hooks/useEdgeOnlyBackSwipe';
import { useSelectedEntry } from '../hooks/useSelectedEntry';
import { useTimeline } from '../hooks/useTimeline';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { cuttingId, photoId } = route.params;
  const styles = useStyles();
  const { cutting, entries } = useTimeline(cuttingId);
  const { selectedEntry, selectedIndex, selectIndex } = useSelectedEntry(entries, photoId);
  const [areControlsShown, setAreControlsShown] = useState(true);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isFocused = useIsFocused();
  useEdgeOnlyBackSwipe();

  const toggleControls = useCallback(() => setAreControlsShown(isShown => !isShown), []);
  // A second call during the closing transition would leave the screen below too.
  const closeViewer = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  const isEmpty = entries.length === 0;
  useEffect(() => {
    if (isEmpty && isFocused) {
      closeViewer();
    }
  }, [isEmpty, isFocused, closeViewer]);

  return (
    <View onAccessibilityEscape={closeViewer} style={styles.screen}>
      {selectedEntry && (
        <ThemeProvider preference="dark">
          <PhotoPager
            entries={entries}
            selectedIndex={selectedIndex}
            onSelectIndex={selectIndex}
            onTap={toggleControls}
            onDragClose={closeViewer}
          />
          {areControlsShown && (
            <ViewerControls
              entry={selectedEntry}
              index={selectedIndex}
              photoCount={entries.length}
              onSelectIndex={selectIndex}
              onOpenMenu={() => setIsMenuOpen(true)}
              onClose={closeViewer}
            />
          )}
          {isMenuOpen && (
            <PhotoMenu
              entry={selectedEntry}
              isCover={selectedEntry.photo.id === cutting?.coverPhotoId}
              onClose={() => setIsMenuOpen(false)}
            />
          )}
        </ThemeProvider>
      )}
      <StartDateSheet cuttingId={cuttingId} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
}));
