import { COLORS } from './colors';
import { fillPath, type Shape } from './shapes';

/** Side of the square that holds the plant, in SVG user units. */
export const CANVAS_SIZE = 200;

// These paths extend far beyond the canvas, so they fill a viewport of any aspect ratio.
export const BACKGROUND_PATH = 'M-2000,-2000 H2200 V2200 H-2000 Z';
export const TABLE_SHAPE: Shape = fillPath('M-2000,170 H2200 V2200 H-2000 Z', COLORS.shadow, 0.08);
