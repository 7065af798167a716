import type { Method, Stage } from '../../src/domain/records';
import { BACKGROUND_PATH, CANVAS_SIZE, TABLE_SHAPE } from '../../src/shared/illustration/backdrop';
import { getCuttingShapes } from '../../src/shared/illustration/cuttingShapes';
import { getPlantStyle } from '../../src/shared/illustration/plantStyles';
import { serializeShapes } from './serializeShapes';

export interface CuttingSvgOptions {
  method: Method;
  stage: Stage;
  seed?: string;
  width: number;
  height: number;
}

/** Returns the drawing of `CuttingIllustration` as an SVG document. */
export function createCuttingSvg({
  method,
  stage,
  seed,
  width,
  height,
}: CuttingSvgOptions): string {
  const style = getPlantStyle(seed);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
  <linearGradient id="background" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${CANVAS_SIZE}">
    <stop stop-color="${style.backgroundTop}"/><stop offset="1" stop-color="${style.backgroundBottom}"/>
  </linearGradient>
  <path d="${BACKGROUND_PATH}" fill="url(#background)"/>
  ${serializeShapes([TABLE_SHAPE, ...getCuttingShapes(method, stage, style)])}
</svg>`;
}
