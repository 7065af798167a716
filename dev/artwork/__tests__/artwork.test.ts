import { Resvg } from '@resvg/resvg-js';

import { createCuttingSvg } from '../createCuttingSvg';
import { createSamplePhotoSvg } from '../createSamplePhotoSvg';

function renderSvg(svg: string) {
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render();
}

describe('createCuttingSvg', () => {
  it.each([
    [400, 40],
    [40, 400],
  ])('covers every pixel of a %i × %i viewport', (width, height) => {
    const { pixels } = renderSvg(createCuttingSvg({ method: 'water', stage: 5, width, height }));

    const alphaValues = pixels.filter((_, index) => index % 4 === 3);
    expect(new Set(alphaValues)).toEqual(new Set([255]));
  });
});

describe('createSamplePhotoSvg', () => {
  it('has a 3:4 aspect ratio by default', () => {
    const { width, height } = renderSvg(
      createSamplePhotoSvg({ method: 'soil', stage: 4, width: 90 }),
    );

    expect({ width, height }).toEqual({ width: 90, height: 120 });
  });
});
