import { serializeShapes } from '../../dev/artwork/serializeShapes';
import { mirrorPath, transformPath } from '../../src/shared/illustration/geometry';
import { getHalfBladePath } from '../../src/shared/illustration/leaves';
import { fillPath, strokePath, type Shape } from '../../src/shared/illustration/shapes';

interface MarkColors {
  leafDark: string;
  leafLight: string;
  glass: string;
  water: string;
  root: string;
}

const BRAND_COLORS: MarkColors = {
  leafDark: '#3DBE7A',
  leafLight: '#8BE6A0',
  glass: '#F4FBF7',
  water: '#27AFC4',
  root: '#FFFBEA',
};
const GRAYSCALE_COLORS: MarkColors = {
  leafDark: '#B8B8B8',
  leafLight: '#F0F0F0',
  glass: '#FFFFFF',
  water: '#6E6E6E',
  root: '#FFFFFF',
};
const SILHOUETTE_COLORS: MarkColors = {
  leafDark: '#FFFFFF',
  leafLight: '#FFFFFF',
  glass: '#FFFFFF',
  water: 'none',
  root: '#FFFFFF',
};

// The mark is centred on the origin and fits a circle of diameter 220.
const LEAF_TRANSFORMS = [
  { x: -17, y: -36, angle: -62, scale: 1.14 },
  { x: 15, y: -47, angle: 46, scale: 1.28 },
];
const STEM_PATH = 'M0,36 V-16 Q0,-28 -20,-37.5 M0,-16 Q0,-32 18,-50';
const JAR_PATH =
  'M-23,-3 V6 C-40,11 -48,23 -48,40 V64 Q-48,88 -24,88 H24 Q48,88 48,64 V40 C48,23 40,11 23,6 V-3';
const JAR_RIM_PATH = 'M-27,-4 H27';
const WATER_PATH =
  'M-46,29 Q-23,21 0,27 T46,27 Q48,33 48,40 V64 Q48,88 24,88 H-24 Q-48,88 -48,64 V40 Z';
const ROOT_PATH =
  'M0,36 C0,52 7,60 1,76 M0,39 C-8,50 -28,40 -32,57 M1,45 C10,54 28,46 30,64 ' +
  'M2,53 C-4,62 -17,58 -19,73 M3,60 Q15,63 17,75';

function createLeafShapes(colors: MarkColors): Shape[] {
  const halfBlade = getHalfBladePath('heart');
  const repeatPath = (path: string) =>
    LEAF_TRANSFORMS.map(transform => transformPath(path, transform)).join(' ');
  return [
    fillPath(repeatPath(mirrorPath(halfBlade)), colors.leafDark),
    fillPath(repeatPath(halfBlade), colors.leafLight),
    // Covers the antialiasing seam between the halves.
    strokePath(repeatPath('M0,0 L0,-44'), colors.leafLight, 1.6),
  ];
}

function createMarkMarkup(colors: MarkColors, scale: number): string {
  const shapes = [
    fillPath(WATER_PATH, colors.water),
    strokePath(STEM_PATH, colors.leafLight, 6.5),
    strokePath(ROOT_PATH, colors.root, 4.6),
    strokePath(JAR_PATH, colors.glass, 5.5),
    strokePath(JAR_RIM_PATH, colors.glass, 9),
    ...createLeafShapes(colors),
  ];
  return `<g transform="scale(${scale})">${serializeShapes(shapes)}</g>`;
}

/** Omits the jar and roots, which are illegible at 24 dp. */
function createSproutMarkup(): string {
  const shapes = [
    strokePath(STEM_PATH, SILHOUETTE_COLORS.leafLight, 12),
    ...createLeafShapes(SILHOUETTE_COLORS),
  ];
  return `<g transform="scale(1.34) translate(6 25)">${serializeShapes(shapes)}</g>`;
}

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200">
  <radialGradient id="glow" cy=".3" r=".85"><stop stop-color="#1E6B52"/><stop offset="1" stop-color="#082E25"/></radialGradient>
  ${content}
</svg>`;
}

function createBackgroundMarkup(size: number, cornerRadius: number, fill = 'url(#glow)'): string {
  return `<rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" rx="${cornerRadius}" fill="${fill}"/>`;
}

/** Returns the mark on a disc whose diameter is `ratio` of the image's side. */
function createDiscSvg(ratio: number): string {
  return createSvg(
    createBackgroundMarkup(200 * ratio, 100 * ratio) + createMarkMarkup(BRAND_COLORS, 0.76 * ratio),
  );
}

const IOS_MARK_SCALE = 0.82;
/** An adaptive icon's safe zone is a 66 dp circle in a 108 dp layer. */
const ADAPTIVE_MARK_SCALE = 54 / 108;

export const ICON_SVGS = {
  iosDefault: createSvg(
    createBackgroundMarkup(200, 0) + createMarkMarkup(BRAND_COLORS, IOS_MARK_SCALE),
  ),
  iosDark: createSvg(createMarkMarkup(BRAND_COLORS, IOS_MARK_SCALE)),
  iosTinted: createSvg(
    createBackgroundMarkup(200, 0, '#000000') + createMarkMarkup(GRAYSCALE_COLORS, IOS_MARK_SCALE),
  ),
  iosLaunchLogo: createDiscSvg(1),
  androidLegacy: createSvg(createBackgroundMarkup(176, 36) + createMarkMarkup(BRAND_COLORS, 0.72)),
  androidRound: createDiscSvg(44 / 48),
  androidBackground: createSvg(createBackgroundMarkup(200, 0)),
  androidForeground: createSvg(createMarkMarkup(BRAND_COLORS, ADAPTIVE_MARK_SCALE)),
  androidMonochrome: createSvg(createMarkMarkup(SILHOUETTE_COLORS, ADAPTIVE_MARK_SCALE)),
  androidNotification: createSvg(createSproutMarkup()),
  // Android 12 masks the 288 dp splash icon to a 192 dp circle.
  androidLaunchLogo: createDiscSvg(160 / 288),
};
