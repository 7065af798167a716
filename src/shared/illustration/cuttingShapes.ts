import type { Method, Stage } from '../../domain/records';
import { createAccessoryShapes } from './accessories';
import { COLORS } from './colors';
import { CONTAINER_FACTORIES } from './containers';
import { createDivisionShapes } from './division';
import { createStemCuttingShapes } from './foliage';
import { createEllipsePath } from './geometry';
import type { PlantStyle } from './plantStyles';
import { createPottedPlantShapes } from './pottedPlant';
import { createRootShapes, createStemBaseShapes } from './roots';
import { fillPath, type Shape } from './shapes';

const POTTED_STAGE = 8;
const GROUND_SHADOW = fillPath(createEllipsePath({ x: 103, y: 181 }, 46, 4.5), COLORS.shadow, 0.16);

/** Returns the plant and its container in paint order, in canvas coordinates. */
export function createPlantShapes(method: Method, stage: Stage, style: PlantStyle): Shape[] {
  if (stage === POTTED_STAGE) {
    return createPottedPlantShapes(method, style);
  }
  if (method === 'division') {
    return createDivisionShapes(stage, style);
  }
  const { backShapes, frontShapes, rootBounds } = CONTAINER_FACTORIES[method]();
  return [
    ...backShapes,
    ...createStemCuttingShapes(rootBounds.origin, stage, style),
    ...createRootShapes(rootBounds, stage),
    ...createStemBaseShapes(rootBounds.origin, stage),
    ...frontShapes,
  ];
}

// Bounded by the number of styles × methods × stages.
const shapeCache = new Map<string, readonly Shape[]>();

/** Returns everything that stands on the table. The result is cached. */
export function getCuttingShapes(
  method: Method,
  stage: Stage,
  style: PlantStyle,
): readonly Shape[] {
  const cacheKey = JSON.stringify([method, stage, style]);
  const shapes = shapeCache.get(cacheKey) ?? [
    GROUND_SHADOW,
    ...createPlantShapes(method, stage, style),
    ...createAccessoryShapes(stage),
  ];
  shapeCache.set(cacheKey, shapes);
  return shapes;
}
