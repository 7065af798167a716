import { createEllipsePath, getNoise, transformPath, type Point } from './geometry';
import { fillPath, strokePath, type Shape } from './shapes';

/** An area that is symmetric about `centerX`. */
export interface ParticleArea {
  centerX: number;
  top: number;
  bottom: number;
  /** `progress` runs from 0 at `top` to 1 at `bottom`. */
  getHalfWidth: (progress: number) => number;
}

const MOSS_TUFT_PATH = 'M-3.4,-0.8 L0,2 L3.4,-0.8 M-1.9,-2.8 L0,2 L1.9,-2.8 M0,2 L0,-3.6';

/** Returns points in staggered rows, each displaced by at most `jitter` on both axes. */
function createGridPoints(area: ParticleArea, spacing: number, jitter: number): Point[] {
  const rowCount = Math.round((area.bottom - area.top) / (spacing * 0.87)) + 1;
  const points: Point[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const progress = rowIndex / (rowCount - 1);
    const halfWidth = area.getHalfWidth(progress) - (rowIndex % 2) * (spacing / 2);
    const columnCount = Math.round((2 * halfWidth) / spacing) + 1;
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const offsetX = columnCount > 1 ? halfWidth * ((2 * columnIndex) / (columnCount - 1) - 1) : 0;
      points.push({
        x: area.centerX + offsetX + getNoise(points.length, 1) * jitter,
        y: area.top + (area.bottom - area.top) * progress + getNoise(points.length, 2) * jitter,
      });
    }
  }
  return points;
}

/** Distributes `paths` over `colors` and merges those of each colour. */
function mergePathsByColor(paths: readonly string[], colors: readonly string[]) {
  return colors.map((color, colorIndex) => ({
    color,
    path: paths
      .filter((_, index) => Math.floor(Math.abs(getNoise(index, 3)) * colors.length) === colorIndex)
      .join(' '),
  }));
}

export function createGrainShapes(
  area: ParticleArea,
  colors: readonly string[],
  { spacing, radius, jitter }: { spacing: number; radius: number; jitter: number },
): Shape[] {
  const paths = createGridPoints(area, spacing, jitter).map((point, index) =>
    createEllipsePath(point, radius + getNoise(index, 4) * 0.55),
  );
  return mergePathsByColor(paths, colors).map(({ path, color }) => fillPath(path, color));
}

export function createMossShapes(area: ParticleArea, colors: readonly string[]): Shape[] {
  const paths = createGridPoints(area, 6, 1.4).map((point, index) =>
    transformPath(MOSS_TUFT_PATH, { ...point, angle: getNoise(index, 4) * 50, scale: 1 }),
  );
  return mergePathsByColor(paths, colors).map(({ path, color }) => strokePath(path, color, 1.4));
}
