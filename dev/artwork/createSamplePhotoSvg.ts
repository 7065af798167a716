import { createPlantShapes } from '../../src/shared/illustration/cuttingShapes';
import { getNoise } from '../../src/shared/illustration/geometry';
import { getPlantStyle } from '../../src/shared/illustration/plantStyles';
import type { CuttingSvgOptions } from './createCuttingSvg';
import { serializeShapes } from './serializeShapes';

type SamplePhotoOptions = Omit<CuttingSvgOptions, 'width' | 'height'> & {
  width?: number;
  height?: number;
};

const GARDEN_COLORS = ['#A9C98A', '#7FAE78', '#D5E3A4', '#5E9468'];

const DEFINITIONS = `<defs>
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#DDEEF4"/><stop offset=".55" stop-color="#FBF6DC"/><stop offset="1" stop-color="#B7CF98"/></linearGradient>
  <linearGradient id="sill" x2="0" y2="1"><stop stop-color="#B88A5C"/><stop offset="1" stop-color="#D8AE7C"/></linearGradient>
  <radialGradient id="sun" gradientUnits="userSpaceOnUse" cx="40" cy="-10" r="150"><stop stop-color="#FFF8DC" stop-opacity=".95"/><stop offset="1" stop-color="#FFF8DC" stop-opacity="0"/></radialGradient>
  <radialGradient id="vignette" r=".75"><stop offset=".55" stop-color="#2A1C0C" stop-opacity="0"/><stop offset="1" stop-color="#2A1C0C" stop-opacity=".34"/></radialGradient>
  <filter id="farBlur"><feGaussianBlur stdDeviation="5"/></filter>
  <filter id="nearBlur" x="-20%" y="-50%" width="140%" height="200%"><feGaussianBlur stdDeviation="1.2"/></filter>
</defs>`;

/** Returns the out-of-focus trees and highlights outside the window. */
function createGardenMarkup(seedIndex: number): string {
  const trees = Array.from({ length: 28 }, (_, index) => {
    const x = 100 + getNoise(index + seedIndex, 1) * 105;
    const y = 122 + getNoise(index + seedIndex, 2) * 42;
    const color = GARDEN_COLORS[index % GARDEN_COLORS.length];
    return `<circle cx="${x}" cy="${y}" r="${21 + getNoise(index, 3) * 8}" fill="${color}" opacity=".7"/>`;
  });
  const highlights = Array.from({ length: 22 }, (_, index) => {
    const x = 100 + getNoise(index + seedIndex, 4) * 90;
    const y = 85 + getNoise(index + seedIndex, 5) * 55;
    return `<circle cx="${x}" cy="${y}" r="${4.5 + getNoise(index, 6) * 2}"/>`;
  });
  return `<g filter="url(#farBlur)">${trees.join('')}</g>
  <g filter="url(#nearBlur)" fill="#FFFDE8" fill-opacity=".35">${highlights.join('')}</g>`;
}

const WINDOW_MARKUP = `<g filter="url(#nearBlur)">
  <path d="M0,-40H24V166H0ZM176,-40H200V166H176ZM0,-2H200V4H0ZM0,150H200V168H0Z" fill="#F3EEE3"/>
  <path d="M24,-40H27V150H24ZM27,4H176V6H27ZM0,161H200V168H0Z" fill="#CFC6B4"/>
  <rect y="166" width="200" height="46" fill="url(#sill)"/>
  <path d="M0,174Q70,172 200,176M0,186Q120,190 200,185M0,199Q60,196 200,201" fill="none" stroke="#8D6238" stroke-opacity=".25" stroke-width=".8"/>
  <path d="M30,168H172L200,200V210H58Z" fill="#FFF1C4" fill-opacity=".35"/>
  <path d="M0,210H200V218H0Z" fill="#96693F"/>
  <path d="M0,218H200V240H0Z" fill="#B9AF9C"/>
  <path d="M74,179H128L160,208H96Z" fill="#4A2F16" fill-opacity=".24"/>
  <ellipse cx="102" cy="181" rx="36" ry="3.5" fill="#35200E" fill-opacity=".45"/>
</g>`;

/**
 * Returns an SVG document of the cutting on a windowsill, in a 3:4 portrait frame. The scene
 * depends only on `seed`, so the photos of one cutting align across stages.
 */
export function createSamplePhotoSvg({
  method,
  stage,
  seed = '',
  width = 900,
  height = (width * 4) / 3,
}: SamplePhotoOptions): string {
  const frame = 'x="0" y="-40" width="200" height="280"';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="10 -22 180 240" preserveAspectRatio="xMidYMid slice">
  ${DEFINITIONS}
  <rect ${frame} fill="url(#sky)"/>
  ${createGardenMarkup(seed.length)}
  <rect ${frame} fill="url(#sun)"/>
  ${WINDOW_MARKUP}
  ${serializeShapes(createPlantShapes(method, stage, getPlantStyle(seed)))}
  <rect ${frame} fill="url(#sun)" opacity=".22"/>
  <rect ${frame} fill="url(#vignette)"/>
</svg>`;
}
