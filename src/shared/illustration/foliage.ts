import type { Stage } from '../../domain/records';
import { formatPoint, type Point } from './geometry';
import { createBladeShapes, createPetiolePath, type Leaf } from './leaves';
import type { PlantStyle } from './plantStyles';
import { fillPath, strokePath, type Shape } from './shapes';

const PETIOLE_WIDTH = 2.4;
const STEM_HALF_WIDTH = 2.1;

const STEM_LEAVES: readonly Leaf[] = [
  { x: 78, y: 65, angle: -57, scale: 0.84, node: { x: 100.8, y: 82 } },
  { x: 125, y: 69, angle: 60, scale: 0.8, node: { x: 100.8, y: 88 } },
  { x: 102, y: 55, angle: 7, scale: 0.9, node: { x: 101, y: 70 } },
];

/** Degrees by which the leaves tilt away from the vertical until the cutting recovers. */
const WILT_ANGLE_BY_STAGE: Partial<Record<Stage, number>> = { 1: 30, 2: 14 };

/** Scale of the first and second new leaf. */
const NEW_LEAF_SCALES_BY_STAGE: Partial<Record<Stage, readonly number[]>> = {
  3: [0.2],
  4: [0.28],
  5: [0.4],
  6: [0.48, 0.26],
  7: [0.56, 0.44],
};

type UnscaledLeaf = Omit<Leaf, 'scale'>;

const STEM_NEW_LEAVES: readonly UnscaledLeaf[] = [
  { x: 83, y: 87, angle: -86, node: { x: 100.8, y: 93 } },
  { x: 119, y: 90, angle: 92, node: { x: 100.8, y: 95 } },
];

/** Draws `leaves` with the wilt of `stage`, plus those of `newLeaves` that `stage` has grown. */
export function createFoliageShapes(
  leaves: readonly Leaf[],
  newLeaves: readonly UnscaledLeaf[],
  stage: Stage,
  style: PlantStyle,
): Shape[] {
  const wiltAngle = WILT_ANGLE_BY_STAGE[stage] ?? 0;
  const matureLeaves = leaves.map(leaf => ({
    ...leaf,
    angle: leaf.angle + wiltAngle * Math.max(-1, Math.min(1, leaf.angle / 45)),
  }));
  const grownLeaves = newLeaves.flatMap((leaf, index) => {
    const scale = NEW_LEAF_SCALES_BY_STAGE[stage]?.[index];
    return scale === undefined ? [] : [{ ...leaf, scale }];
  });
  return [
    strokePath(createPetiolePath([...matureLeaves, ...grownLeaves]), style.stem, PETIOLE_WIDTH),
    ...createBladeShapes(matureLeaves, style.leafKind, style.leaf),
    ...createBladeShapes(grownLeaves, style.leafKind, style.newLeaf),
  ];
}

/** Draws a single leafy stem whose lower end is `base`. */
export function createStemCuttingShapes(base: Point, stage: Stage, style: PlantStyle): Shape[] {
  const left = formatPoint({ x: base.x - STEM_HALF_WIDTH, y: base.y });
  const right = formatPoint({ x: base.x + STEM_HALF_WIDTH, y: base.y });
  return [
    fillPath(`M${left} Q99,100 99.8,70 L102.2,70 Q103,100 ${right} Z`, style.stem),
    ...createFoliageShapes(STEM_LEAVES, STEM_NEW_LEAVES, stage, style),
  ];
}
