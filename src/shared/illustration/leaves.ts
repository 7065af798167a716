import { COLORS } from './colors';
import {
  formatPoint,
  mirrorPath,
  transformPath,
  transformPoint,
  type Point,
  type Transform,
} from './geometry';
import type { LeafColors, LeafKind } from './plantStyles';
import { fillPath, strokePath, type Shape } from './shapes';

/** The transform of a leaf blade, and the point where its petiole starts. */
export interface Leaf extends Transform {
  node: Point;
}

/** The right half of each blade, with the base at the origin and the tip near (0, -48). */
const HALF_BLADES: Record<LeafKind, { outline: string; veins: string }> = {
  heart: {
    outline: 'M0,0 C11,8 24,-1 20,-18 C17,-30 6,-37 0,-48 Z',
    veins: 'M0,-5 Q8,-7 14,-14 M0,-15 Q7,-18 11,-25 M0,-26 Q4,-28 6,-33',
  },
  lance: {
    outline: 'M0,1 C17,-7 18,-31 0,-51 Z',
    veins: 'M0,-3 C9,-12 9,-28 2,-42',
  },
  round: {
    outline: 'M0,1 C12,2 20,-8 20,-20 C20,-33 10,-42 0,-43 Z',
    veins: 'M0,-8 Q8,-9 14,-14 M0,-17 Q8,-20 13,-27 M0,-27 Q4,-30 6,-35',
  },
  split: {
    outline:
      'M0,-1 C8,8 21,4 23,-7 Q16,-9 9,-8 Q15,-13 23.5,-11 Q24,-17 21.5,-22 Q14,-21 8,-17 ' +
      'Q12,-24 20,-26 Q18,-31 14,-35 Q9,-32 5.5,-27 Q7,-34 11,-38 Q6,-43 0,-47 Z',
    veins: 'M0,-4 Q8,-4 17,-2 M0,-10 Q8,-15 18,-16 M0,-19 Q6,-26 13,-30',
  },
};
const MIDRIB_PATH = 'M0,0 L0,-38';
const PETIOLE_CONTROL_POINT = { x: 0, y: 13 };

export function getHalfBladePath(kind: LeafKind): string {
  return HALF_BLADES[kind].outline;
}

/** Returns one path of all petioles, each of which meets its blade along the midrib. */
export function createPetiolePath(leaves: readonly Leaf[]): string {
  return leaves
    .map(leaf => {
      const controlPoint = transformPoint(PETIOLE_CONTROL_POINT, leaf);
      return `M${formatPoint(leaf.node)} Q${formatPoint(controlPoint)} ${formatPoint(leaf)}`;
    })
    .join(' ');
}

/** Returns three shapes for any number of `leaves`: both blade halves and the veins. */
export function createBladeShapes(
  leaves: readonly Transform[],
  kind: LeafKind,
  colors: LeafColors,
): Shape[] {
  if (leaves.length === 0) {
    return [];
  }
  const { outline, veins } = HALF_BLADES[kind];
  const repeatPath = (path: string) => leaves.map(leaf => transformPath(path, leaf)).join(' ');
  return [
    fillPath(repeatPath(mirrorPath(outline)), colors.dark),
    fillPath(repeatPath(outline), colors.light),
    strokePath(
      repeatPath(`${MIDRIB_PATH} ${veins} ${mirrorPath(veins)}`),
      COLORS.highlight,
      0.8,
      0.35,
    ),
  ];
}
