import type { Stage } from '../../../domain/records';
import { createRootShapes, type RootBounds } from '../roots';

const BOUNDS: RootBounds = { origin: { x: 0, y: 0 }, halfWidth: 30, depth: 40 };

function measureRoots(stage: Stage) {
  const pathData = createRootShapes(BOUNDS, stage)
    .map(shape => shape.d)
    .join(' ');
  const pairs = [...pathData.matchAll(/(-?[\d.]+),(-?[\d.]+)/g)];
  return {
    halfWidth: Math.max(...pairs.map(([, x]) => Math.abs(Number(x)))),
    depth: Math.max(...pairs.map(([, , y]) => Number(y))),
  };
}

describe('createRootShapes', () => {
  it.each([1, 2, 3] as const)('draws no roots at stage %i', stage => {
    expect(createRootShapes(BOUNDS, stage)).toEqual([]);
  });

  it.each([
    [5, 4],
    [6, 5],
    [7, 6],
  ] as const)('draws longer roots at stage %i than at stage %i', (stage, previousStage) => {
    expect(measureRoots(stage).depth).toBeGreaterThan(measureRoots(previousStage).depth);
  });

  it('keeps the longest roots within the bounds', () => {
    const { halfWidth, depth } = measureRoots(7);

    expect(halfWidth).toBeLessThanOrEqual(BOUNDS.halfWidth);
    expect(depth).toBeLessThanOrEqual(BOUNDS.depth);
  });
});
