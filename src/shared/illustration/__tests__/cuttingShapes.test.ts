import { METHODS, STAGES } from '../../../domain/records';
import { createPlantShapes, getCuttingShapes } from '../cuttingShapes';
import { DEFAULT_PLANT_STYLE } from '../plantStyles';

const MAX_SHAPE_COUNT = 28;
const COMBINATIONS = METHODS.flatMap(method => STAGES.map(stage => ({ method, stage })));

describe('createPlantShapes', () => {
  it('draws each combination of method and stage differently', () => {
    const drawings = COMBINATIONS.map(({ method, stage }) =>
      JSON.stringify(createPlantShapes(method, stage, DEFAULT_PLANT_STYLE)),
    );

    expect(new Set(drawings).size).toBe(COMBINATIONS.length);
  });

  it('returns equal shapes for equal arguments', () => {
    expect(createPlantShapes('leca', 6, DEFAULT_PLANT_STYLE)).toEqual(
      createPlantShapes('leca', 6, DEFAULT_PLANT_STYLE),
    );
  });
});

describe('getCuttingShapes', () => {
  it(`returns at most ${MAX_SHAPE_COUNT} shapes`, () => {
    const shapeCounts = COMBINATIONS.map(
      ({ method, stage }) => getCuttingShapes(method, stage, DEFAULT_PLANT_STYLE).length,
    );

    expect(Math.max(...shapeCounts)).toBeLessThanOrEqual(MAX_SHAPE_COUNT);
  });

  it('returns only non-empty numeric path data, because the native parser throws on NaN', () => {
    const invalidShapes = COMBINATIONS.flatMap(({ method, stage }) =>
      getCuttingShapes(method, stage, DEFAULT_PLANT_STYLE),
    ).filter(shape => !/^M[MLHVCSQTAZ\d .,-]+$/.test(shape.d));

    expect(invalidShapes).toEqual([]);
  });

  it('returns the cached list on a repeated call', () => {
    expect(getCuttingShapes('water', 5, DEFAULT_PLANT_STYLE)).toBe(
      getCuttingShapes('water', 5, DEFAULT_PLANT_STYLE),
    );
  });
});
