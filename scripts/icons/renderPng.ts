import { crc32, deflateSync } from 'node:zlib';

import { Resvg } from '@resvg/resvg-js';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;

function renderSvg(svg: string, size: number) {
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  }).render();
}

/** Renders the square `svg` as an RGBA PNG with a side of `size` pixels. */
export function renderPng(svg: string, size: number): Buffer {
  return renderSvg(svg, size).asPng();
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type, 'ascii'), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/**
 * Renders the square, fully opaque `svg` as an RGB PNG. App Store Connect rejects an icon with an
 * alpha channel, and resvg encodes only RGBA.
 */
export function renderOpaquePng(svg: string, size: number): Buffer {
  const rgbPixels = renderSvg(svg, size).pixels.filter((_, index) => index % 4 !== 3);
  const rowLength = size * 3;
  const filterTypeNone = Buffer.from([0]);
  const scanlines = Array.from({ length: size }, (_, rowIndex) =>
    Buffer.concat([
      filterTypeNone,
      rgbPixels.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength),
    ]),
  );
  const header = Buffer.concat([
    encodeUint32(size),
    encodeUint32(size),
    Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
