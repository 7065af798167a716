import { DEFAULT_PLANT_STYLE, getPlantStyle } from '../plantStyles';

describe('getPlantStyle', () => {
  it('returns the default style without a seed', () => {
    expect(getPlantStyle()).toBe(DEFAULT_PLANT_STYLE);
  });

  it('returns the same style for the same seed', () => {
    expect(getPlantStyle('Monstera')).toBe(getPlantStyle('Monstera'));
  });

  it.each([
    ['golden pothos', 'heart'],
    ['monstera deliciosa', 'split'],
    ['pilea', 'round'],
  ])('draws %s with %s leaves', (plantName, expectedLeafKind) => {
    expect(getPlantStyle(plantName).leafKind).toBe(expectedLeafKind);
  });

  it('distributes seeds over every leaf kind', () => {
    const leafKinds = Array.from(
      { length: 30 },
      (_, index) => getPlantStyle(`cutting-${index}`).leafKind,
    );

    expect(new Set(leafKinds)).toEqual(new Set(['heart', 'lance', 'round', 'split']));
  });
});
