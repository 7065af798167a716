import { ImportError } from './importError';

const CHUNK_BYTES = 16 * 1024;
const LINE_FEED = 0x0a;
const PERCENT_ENCODED_BYTES = Array.from(
  { length: 256 },
  (_, byte) => `%${byte.toString(16).padStart(2, '0')}`,
);

/** True for a UTF-8 continuation byte, and for the line feed that may complete a CRLF. */
function isContinuationByte(byte = 0): boolean {
  return byte >> 6 === 0b10 || byte === LINE_FEED;
}

/** React Native 0.86's Hermes has no `TextDecoder`; `decodeURIComponent` is its strict decoder. */
function decodeChunk(bytes: Uint8Array): string {
  if (bytes.includes(0)) {
    throw new ImportError('not_utf8', 'The file contains a NUL byte');
  }
  try {
    return decodeURIComponent(Array.from(bytes, byte => PERCENT_ENCODED_BYTES[byte]).join(''));
  } catch {
    throw new ImportError('not_utf8', 'The file contains an invalid UTF-8 sequence');
  }
}

/** Yields the text of `bytes` in short pieces, with every line ending as a line feed. */
export function* decodeUtf8(bytes: Uint8Array): Generator<string> {
  let startIndex = 0;
  while (startIndex < bytes.length) {
    let endIndex = startIndex + CHUNK_BYTES;
    while (isContinuationByte(bytes[endIndex]) && endIndex < startIndex + 2 * CHUNK_BYTES) {
      endIndex += 1;
    }
    yield decodeChunk(bytes.subarray(startIndex, endIndex)).replace(/\r\n?/g, '\n');
    startIndex = endIndex;
  }
}
