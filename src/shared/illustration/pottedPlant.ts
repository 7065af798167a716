import type { Method } from '../../domain/records';
import { COLORS, POT_COLORS } from './colors';
import { createBladeShapes, createPetiolePath, type Leaf } from './leaves';
import type { PlantStyle } from './plantStyles';
import { createPotShapes } from './pots';
import { fillPath, strokePath, type Shape } from './shapes';

const BACK_LEAVES: readonly Leaf[] = [
  { x: 101, y: 56, angle: 4, scale: 0.92, node: { x: 100, y: 126 } },
  { x: 74, y: 70, angle: -42, scale: 0.88, node: { x: 96, y: 126 } },
  { x: 128, y: 72, angle: 46, scale: 0.88, node: { x: 104, y: 126 } },
  { x: 64, y: 103, angle: -82, scale: 0.78, node: { x: 92, y: 126 } },
  { x: 137, y: 105, angle: 84, scale: 0.76, node: { x: 108, y: 126 } },
];
const FRONT_LEAVES: readonly Leaf[] = [
  { x: 87, y: 98, angle: -26, scale: 0.68, node: { x: 97, y: 126 } },
  { x: 114, y: 97, angle: 24, scale: 0.72, node: { x: 103, y: 126 } },
];
const TRAILING_LEAVES: readonly Leaf[] = [
  { x: 71, y: 122, angle: -136, scale: 0.6, node: { x: 90, y: 128 } },
  { x: 129, y: 122, angle: 138, scale: 0.54, node: { x: 110, y: 128 } },
];

/** Draws the established plant of stage 8. `method` selects the colour of the pot. */
export function createPottedPlantShapes(method: Method, style: PlantStyle): Shape[] {
  return [
    fillPath('M68,126 Q100,112 132,126 Z', COLORS.soil),
    strokePath(
      createPetiolePath([...BACK_LEAVES, ...FRONT_LEAVES, ...TRAILING_LEAVES]),
      style.stem,
      2.4,
    ),
    ...createBladeShapes(BACK_LEAVES, style.leafKind, style.leaf),
    ...createPotShapes({ x: 100, y: 181, angle: 0, scale: 0.92 }, POT_COLORS[method]),
    ...createBladeShapes([...FRONT_LEAVES, ...TRAILING_LEAVES], style.leafKind, style.newLeaf),
  ];
}
