/** Material colours of the artwork. Like a photo, it looks the same in both themes. */
export const COLORS = {
  highlight: '#FFFFFF',
  shadow: '#10281F',
  water: '#3A9DB8',
  waterSurface: '#8FD3E0',
  root: '#FFFBEA',
  rootOutline: '#3A2A1A',
  freshCut: '#DDF5A8',
  callus: '#F0CE8E',
  soil: '#4B3426',
  soilParticles: ['#3A271C', '#624532', '#73543D'],
  moss: '#4F672F',
  mossParticles: ['#66833A', '#7C9844', '#98AE58'],
  perlite: '#728386',
  perliteParticles: ['#8D9D9F', '#A5B3B4', '#C8D2D1'],
  leca: '#5A3624',
  lecaParticles: ['#96562F', '#B06A42', '#C58154'],
  terracotta: '#C86F45',
  bark: '#7A5A3C',
  twine: '#E0B865',
  steel: '#7F9096',
  scissorHandle: '#E2694F',
} as const;

export const POT_COLORS = {
  water: '#2F8CA3',
  soil: COLORS.terracotta,
  sphagnum: '#D9A441',
  perlite: '#EFE9DD',
  leca: '#D08573',
  air_layer: '#47606B',
  division: '#5F7DB3',
} as const;
