export type LeafKind = 'heart' | 'lance' | 'round' | 'split';

export interface LeafColors {
  dark: string;
  light: string;
}

export interface PlantStyle {
  leafKind: LeafKind;
  leaf: LeafColors;
  newLeaf: LeafColors;
  stem: string;
  backgroundTop: string;
  backgroundBottom: string;
}

const GREEN_GROWTH = { newLeaf: { dark: '#74BC52', light: '#B0DD73' }, stem: '#3D8550' };
const PURPLE_GROWTH = { newLeaf: { dark: '#A877B8', light: '#D6A9DA' }, stem: '#6B5590' };

const MINT = { backgroundTop: '#E0EEDC', backgroundBottom: '#A9CDB4' };
const SAND = { backgroundTop: '#F4EAD5', backgroundBottom: '#D6C5A0' };
const SKY = { backgroundTop: '#DCECEF', backgroundBottom: '#A5C9CF' };
const BLUSH = { backgroundTop: '#F4E2D8', backgroundBottom: '#DAB6A4' };

const EMERALD = { dark: '#2F8F55', light: '#5FBB6C' };
const FOREST = { dark: '#1C6846', light: '#3A9862' };
const LIME = { dark: '#3C8A4A', light: '#8FC45A' };
const VIOLET = { dark: '#5B4B8A', light: '#907BBD' };

export const DEFAULT_PLANT_STYLE: PlantStyle = {
  leafKind: 'heart',
  leaf: EMERALD,
  ...GREEN_GROWTH,
  ...MINT,
};

const SPLIT_LEAF_STYLE: PlantStyle = { leafKind: 'split', leaf: FOREST, ...GREEN_GROWTH, ...SAND };
const ROUND_LEAF_STYLE: PlantStyle = {
  leafKind: 'round',
  leaf: EMERALD,
  ...GREEN_GROWTH,
  ...BLUSH,
};
const LANCE_LEAF_STYLE: PlantStyle = { leafKind: 'lance', leaf: FOREST, ...GREEN_GROWTH, ...BLUSH };
const PURPLE_LEAF_STYLE: PlantStyle = { leafKind: 'lance', leaf: VIOLET, ...PURPLE_GROWTH, ...SKY };

/** Common houseplants, whose owners would notice the wrong leaf. */
const STYLE_BY_NAME_PATTERN: readonly [RegExp, PlantStyle][] = [
  [/pothos|epipremnum|philodendron|scindapsus|efeutute|ポトス/i, DEFAULT_PLANT_STYLE],
  [/monstera|rhaphidophora|モンステラ/i, SPLIT_LEAF_STYLE],
  [/tradescantia|zebrina|coleus|trzykrotka/i, PURPLE_LEAF_STYLE],
  [/pilea|peperomia|jade|crassula/i, ROUND_LEAF_STYLE],
  [/ficus|rubber|hoya|rosemary|spider|sansevieria|snake/i, LANCE_LEAF_STYLE],
];

const PLANT_STYLES: readonly PlantStyle[] = [
  DEFAULT_PLANT_STYLE,
  SPLIT_LEAF_STYLE,
  ROUND_LEAF_STYLE,
  LANCE_LEAF_STYLE,
  { leafKind: 'heart', leaf: LIME, ...GREEN_GROWTH, ...SKY },
  { leafKind: 'lance', leaf: FOREST, ...GREEN_GROWTH, ...MINT },
  { leafKind: 'round', leaf: LIME, ...GREEN_GROWTH, ...SAND },
];

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

/** Maps the plant name `seed` to a style. An absent or empty `seed` gives `DEFAULT_PLANT_STYLE`. */
export function getPlantStyle(seed = ''): PlantStyle {
  const knownPlant = STYLE_BY_NAME_PATTERN.find(([pattern]) => pattern.test(seed));
  if (knownPlant) {
    return knownPlant[1];
  }
  let hash = 0;
  for (let index = 0; index < seed.length; index++) {
    hash = (hash * HASH_MULTIPLIER + seed.charCodeAt(index)) % HASH_MODULUS;
  }
  return PLANT_STYLES[hash % PLANT_STYLES.length] ?? DEFAULT_PLANT_STYLE;
}
