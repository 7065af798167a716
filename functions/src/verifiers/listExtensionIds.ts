import type { X509Certificate } from 'node:crypto';

const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

interface DerElement {
  tag: number;
  content: Buffer;
}

/**
 * Returns the OID of each extension, as hexadecimal DER content. `X509Certificate` validates the
 * encoding but does not expose extensions. The structure is that of RFC 5280, section 4.1.
 */
export function listExtensionIds({ raw }: X509Certificate): string[] {
  const [certificate] = parseElements(raw);
  const [tbsCertificate] = parseChildren(certificate);
  const extensionsField = parseChildren(tbsCertificate).find(({ tag }) => tag === EXTENSIONS_TAG);
  const [extensions] = parseChildren(extensionsField);
  return parseChildren(extensions).flatMap(extension => {
    const [extensionId] = parseChildren(extension);
    return extensionId?.content.toString('hex') ?? [];
  });
}

function parseChildren(element: DerElement | undefined): DerElement[] {
  return element ? parseElements(element.content) : [];
}

function parseElements(bytes: Buffer): DerElement[] {
  const elements: DerElement[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const lengthByte = bytes.readUInt8(offset + 1);
    const isLongLength = lengthByte >= LONG_LENGTH_FLAG;
    const extraByteCount = isLongLength ? lengthByte - LONG_LENGTH_FLAG : 0;
    const length = isLongLength ? bytes.readUIntBE(offset + 2, extraByteCount) : lengthByte;
    const contentOffset = offset + 2 + extraByteCount;
    elements.push({
      tag: bytes.readUInt8(offset),
      content: bytes.subarray(contentOffset, contentOffset + length),
    });
    offset = contentOffset + length;
  }
  return elements;
}
