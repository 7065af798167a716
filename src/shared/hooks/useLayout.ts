import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/tokens';

const LARGE_TEXT_FONT_SCALE = 1.5;
const NARROW_WIDTH = 360;
const TABLET_WIDTH = 600;
const PHONE_COLUMN_COUNT = 2;
const TABLET_MIN_COLUMN_WIDTH = 200;

export interface Layout {
  width: number;
  fontScale: number;
  /** Columns of a card grid in a wide `Screen`. */
  columnCount: number;
  /** True when side-by-side text should stack. */
  isLargeText: boolean;
  isNarrow: boolean;
  isTablet: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= LARGE_TEXT_FONT_SCALE;
  const isTablet = width >= TABLET_WIDTH;
  const regularColumnCount = isTablet
    ? Math.floor(Math.min(width, sizes.wideContentMaxWidth) / TABLET_MIN_COLUMN_WIDTH)
    : PHONE_COLUMN_COUNT;
  const columnCount = isLargeText ? Math.floor(regularColumnCount / 2) : regularColumnCount;
  return { width, fontScale, columnCount, isLargeText, isNarrow: width < NARROW_WIDTH, isTablet };
}
