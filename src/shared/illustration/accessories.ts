import type { Stage } from '../../domain/records';
import { COLORS } from './colors';
import { createEllipsePath } from './geometry';
import { createPotShapes } from './pots';
import { fillPath, strokePath, type Shape } from './shapes';

function createScissorShapes(): Shape[] {
  const handlePaths = [
    createEllipsePath({ x: 163, y: 175 }, 4.2, 5),
    createEllipsePath({ x: 176, y: 175 }, 4.2, 5),
  ];
  return [
    fillPath(
      'M163.5,170 L166,171 Q176,155 177,141 Z M175.5,170 L162,141 Q163,155 173,171 Z',
      COLORS.steel,
    ),
    strokePath(handlePaths.join(' '), COLORS.scissorHandle, 2.6),
  ];
}

function createHourglassShapes(): Shape[] {
  return [
    fillPath(
      'M161,150 H177 Q178,160 170.5,165 Q178,170 177,180 H161 Q160,170 167.5,165 Q160,160 161,150 Z',
      COLORS.highlight,
      0.7,
    ),
    fillPath(
      'M163,156 H175 Q174,161 169.5,164 V173 L175.5,179 H162.5 L168.5,173 V164 Q164,161 163,156 Z',
      COLORS.twine,
    ),
    strokePath('M160,150 H178 M160,180 H178', COLORS.bark, 2.8),
  ];
}

/** Draws the object beside the plant that identifies `stage` at thumbnail size, if it has one. */
export function createAccessoryShapes(stage: Stage): Shape[] {
  switch (stage) {
    case 1:
      return createScissorShapes();
    case 3:
      return createHourglassShapes();
    case 7:
      return createPotShapes({ x: 169, y: 181, angle: 0, scale: 0.42 }, COLORS.terracotta);
    default:
      return [];
  }
}
