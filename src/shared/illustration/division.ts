import type { Stage } from '../../domain/records';
import { COLORS } from './colors';
import { createFoliageShapes } from './foliage';
import type { Leaf } from './leaves';
import { createGrainShapes } from './particles';
import type { PlantStyle } from './plantStyles';
import { createRootShapes, createStemBaseShapes, type RootBounds } from './roots';
import { fillPath, strokePath, type Shape } from './shapes';

// The two halves of a root ball, whose facing edges show the same fracture.
const ROOT_BALL_PATH =
  'M53,133 Q55,125 64,125 Q72,120 82,122 Q92,120 98,124 L106,125 L103,137 L109,147 L103,158 ' +
  'L107,168 L102,180 H72 Q63,180 60,172 Q53,168 54,159 Q48,152 52,144 Q49,138 53,133 Z ' +
  'M116,130 Q124,127 131,129 Q141,128 144,135 Q151,139 149,148 Q152,156 147,163 ' +
  'Q147,172 140,174 Q137,180 128,180 H110 L115,169 L111,159 L118,149 L112,139 Z';
const OLD_ROOT_PATH =
  'M80,131 C62,134 56,148 61,158 S66,170 62,173 M80,131 C74,146 86,152 80,164 S78,174 82,177 ' +
  'M80,131 C94,134 94,146 103,151 S112,152 114,156 M77,143 Q68,150 71,166 M82,155 Q94,160 94,173 ' +
  'M130,138 C120,146 127,156 121,172 M130,138 C144,144 136,156 141,167 M125,150 Q134,162 130,175';
const ROOT_BOUNDS: readonly RootBounds[] = [
  { origin: { x: 80, y: 132 }, halfWidth: 25, depth: 44 },
  { origin: { x: 130, y: 139 }, halfWidth: 16, depth: 37 },
];
const SHOOT_PATH =
  'M80,131 Q75,128 73,120 M80,131 V118 M80,131 Q85,128 87,120 M130,138 L127,128 M130,138 L134,129';

const LEAVES: readonly Leaf[] = [
  { x: 60, y: 92, angle: -46, scale: 0.7, node: { x: 73, y: 120 } },
  { x: 76, y: 66, angle: -12, scale: 0.88, node: { x: 80, y: 118 } },
  { x: 100, y: 78, angle: 22, scale: 0.72, node: { x: 87, y: 120 } },
  { x: 124, y: 106, angle: -2, scale: 0.52, node: { x: 127, y: 128 } },
  { x: 144, y: 111, angle: 50, scale: 0.56, node: { x: 134, y: 129 } },
];
const NEW_LEAVES = [
  { x: 62, y: 115, angle: -72, node: { x: 74, y: 124 } },
  { x: 97, y: 112, angle: 24, node: { x: 86, y: 124 } },
];

/** Draws a clump split in two, each half with its own shoots and root ball. */
export function createDivisionShapes(stage: Stage, style: PlantStyle): Shape[] {
  const grainSize = { spacing: 7, radius: 1.3, jitter: 2 };
  const getBallProfile = (progress: number) => 0.65 + 0.35 * Math.sin(progress * Math.PI);
  return [
    fillPath(ROOT_BALL_PATH, COLORS.soil),
    ...createGrainShapes(
      {
        centerX: 79,
        top: 131,
        bottom: 174,
        getHalfWidth: progress => 22 * getBallProfile(progress),
      },
      COLORS.soilParticles.slice(1),
      grainSize,
    ),
    ...createGrainShapes(
      {
        centerX: 131,
        top: 138,
        bottom: 173,
        getHalfWidth: progress => 12 * getBallProfile(progress),
      },
      COLORS.soilParticles.slice(2),
      grainSize,
    ),
    strokePath(OLD_ROOT_PATH, COLORS.callus, 1.1, 0.5),
    strokePath(SHOOT_PATH, style.stem, 3),
    ...createFoliageShapes(LEAVES, NEW_LEAVES, stage, style),
    ...ROOT_BOUNDS.flatMap(bounds => [
      ...createRootShapes(bounds, stage),
      ...createStemBaseShapes(bounds.origin, stage),
    ]),
  ];
}
