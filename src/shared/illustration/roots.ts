import type { Stage } from '../../domain/records';
import { COLORS } from './colors';
import { createEllipsePath, formatPoint, getNoise, transformPath, type Point } from './geometry';
import { fillPath, strokePath, type Shape } from './shapes';

/** The maximum extent of the roots to each side of and below `origin`. */
export interface RootBounds {
  origin: Point;
  halfWidth: number;
  depth: number;
}

/** `length` is the fraction of the bounds that the roots reach. */
const GROWTH_BY_STAGE: Partial<Record<Stage, { rootCount: number; length: number }>> = {
  4: { rootCount: 4, length: 0.3 },
  5: { rootCount: 5, length: 0.58 },
  6: { rootCount: 7, length: 0.84 },
  7: { rootCount: 9, length: 1 },
};
const SEGMENT_COUNT = 14;
const BASE_HALF_WIDTH = 1.35;
const TIP_HALF_WIDTH = 0.35;
const LATERAL_ROOT_MIN_STAGE = 6;
const LATERAL_ROOT_SEGMENT_INDEXES = [6, 9, 11];
const LATERAL_ROOT_LENGTH = 3;

/** `direction` runs from -1 (leftmost root) to 1 (rightmost root). */
function createCenterline(bounds: RootBounds, direction: number, length: number): Point[] {
  const amplitude = 3 * length;
  const width = (bounds.halfWidth - amplitude - LATERAL_ROOT_LENGTH) * direction * length ** 0.75;
  const depthRatio = 0.88 - 0.24 * direction ** 2 + 0.11 * getNoise(direction, 1);
  const depth = bounds.depth * length * depthRatio;
  // Roots emerge at different heights of the stem, the outer ones highest.
  const startOffset = -Math.abs(direction) * (3 + 2.5 * getNoise(direction, 3));
  const phase = getNoise(direction, 2) * Math.PI;

  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / SEGMENT_COUNT;
    const wave = Math.sin(phase + progress * 8) * amplitude * progress;
    return {
      x: bounds.origin.x + width * (1 - (1 - progress) ** 2) + wave,
      y: bounds.origin.y + startOffset * (1 - progress) + depth * progress ** 1.3,
    };
  });
}

/** Returns the closed outline around `centerline`, narrowing towards the tip. */
function createTaperedPath(centerline: readonly Point[]): string {
  const leftEdge: string[] = [];
  const rightEdge: string[] = [];
  centerline.forEach((point, index) => {
    const previous = centerline[index - 1] ?? point;
    const next = centerline[index + 1] ?? point;
    const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
    const radius = BASE_HALF_WIDTH + ((TIP_HALF_WIDTH - BASE_HALF_WIDTH) * index) / SEGMENT_COUNT;
    const normal = { x: -Math.sin(angle) * radius, y: Math.cos(angle) * radius };
    leftEdge.push(formatPoint({ x: point.x + normal.x, y: point.y + normal.y }));
    rightEdge.unshift(formatPoint({ x: point.x - normal.x, y: point.y - normal.y }));
  });
  return `M${[...leftEdge, ...rightEdge].join(' L')} Z`;
}

function createLateralRootPath(centerline: readonly Point[]): string {
  return centerline
    .filter((_, index) => LATERAL_ROOT_SEGMENT_INDEXES.includes(index))
    .map((point, index) => {
      const x = point.x + (index % 2 === 0 ? LATERAL_ROOT_LENGTH : -LATERAL_ROOT_LENGTH);
      const controlPoint = formatPoint({ x, y: point.y + 1.5 });
      return `M${formatPoint(point)} Q${controlPoint} ${formatPoint({ x, y: point.y + 5 })}`;
    })
    .join(' ');
}

/** Returns no shapes for a `stage` without visible roots. */
export function createRootShapes(bounds: RootBounds, stage: Stage): Shape[] {
  const growth = GROWTH_BY_STAGE[stage];
  if (!growth) {
    return [];
  }
  const centerlines = Array.from({ length: growth.rootCount }, (_, index) =>
    createCenterline(bounds, (2 * index) / (growth.rootCount - 1) - 1, growth.length),
  );
  const rootPath = centerlines.map(createTaperedPath).join(' ');
  const lateralRootShapes =
    stage >= LATERAL_ROOT_MIN_STAGE
      ? [strokePath(centerlines.map(createLateralRootPath).join(' '), COLORS.root, 0.6, 0.85)]
      : [];
  return [
    strokePath(rootPath, COLORS.rootOutline, 1.2, 0.22),
    ...lateralRootShapes,
    fillPath(rootPath, COLORS.root),
  ];
}

const CUT_SURFACE_PATH = 'M-2.2,-3.5 L2.2,-3.5 L2.2,0 L-2.2,4.5 Z';
const CALLUS_PATH = 'M-2,-4 L2,-4 C3,-1 5.5,-1 5,2 C4.5,5 -4.5,5 -5,2 C-5.5,-1 -3,-1 -2,-4 Z';
const ROOT_PRIMORDIUM_OFFSETS: readonly Point[] = [
  { x: -5, y: 2 },
  { x: 0, y: 4.6 },
  { x: 5, y: 2 },
];

/** Draws the stem's lower end: a cut surface, a callus, or a callus with root primordia. */
export function createStemBaseShapes(base: Point, stage: Stage): Shape[] {
  const transform = { ...base, angle: 0, scale: 1 };
  if (stage === 1) {
    return [fillPath(transformPath(CUT_SURFACE_PATH, transform), COLORS.freshCut)];
  }
  const callus = fillPath(
    transformPath(CALLUS_PATH, { ...transform, scale: stage <= 3 ? 1.1 : 0.7 }),
    COLORS.callus,
  );
  if (stage !== 3) {
    return [callus];
  }
  const primordiumPaths = ROOT_PRIMORDIUM_OFFSETS.map(({ x, y }) =>
    createEllipsePath({ x: base.x + x, y: base.y + y }, 1.6),
  );
  return [callus, fillPath(primordiumPaths.join(' '), COLORS.root)];
}
