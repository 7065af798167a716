import { darkPalette, lightPalette, type Palette } from './palettes';
import { createTints } from './tints';
import { motion, radii, sizes, spacing, typography } from './tokens';

function createTheme(colors: Palette, isDark: boolean) {
  return { isDark, colors, tints: createTints(colors), spacing, radii, sizes, typography, motion };
}

export type Theme = ReturnType<typeof createTheme>;

export const lightTheme = createTheme(lightPalette, false);
export const darkTheme = createTheme(darkPalette, true);
