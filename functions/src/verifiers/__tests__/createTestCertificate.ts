import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';

const TAG = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  objectId: 0x06,
  teletexString: 0x14,
  utcTime: 0x17,
  sequence: 0x30,
  set: 0x31,
  version: 0xa0,
  extensions: 0xa3,
};
const COMMON_NAME_ID = '2.5.4.3';
const BASIC_CONSTRAINTS_ID = '2.5.29.19';
const ECDSA_WITH_SHA256_ID = '1.2.840.10045.4.3.2';
const VERSION_3 = 2;

export interface TestCertificate {
  commonName: string;
  privateKey: KeyObject;
  certificate: X509Certificate;
}

export interface TestCertificateOptions {
  commonName: string;
  isCa: boolean;
  /** Omitted for a self-signed certificate. */
  issuer?: TestCertificate;
  extensionId?: string;
}

/** Creates a P-256 key and its RFC 5280 certificate, which is valid from 2020 to 2022. */
export function createTestCertificate(options: TestCertificateOptions): TestCertificate {
  const { commonName, isCa, extensionId } = options;
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const issuer = options.issuer ?? { commonName, privateKey };

  const algorithm = encodeSequence(encodeObjectId(ECDSA_WITH_SHA256_ID));
  const serialNumber = encodeElement(TAG.integer, [1]);
  const constraints = isCa ? encodeSequence(encodeElement(TAG.boolean, [0xff])) : encodeSequence();
  const extensions = [encodeExtension(BASIC_CONSTRAINTS_ID, constraints)];
  if (extensionId) {
    extensions.push(encodeExtension(extensionId, encodeElement(TAG.null, [])));
  }

  const tbsCertificate = encodeSequence(
    encodeElement(TAG.version, encodeElement(TAG.integer, [VERSION_3])),
    serialNumber,
    algorithm,
    encodeName(issuer.commonName),
    encodeSequence(
      encodeElement(TAG.utcTime, Buffer.from('200101000000Z')),
      encodeElement(TAG.utcTime, Buffer.from('220101000000Z')),
    ),
    encodeName(commonName),
    publicKey.export({ type: 'spki', format: 'der' }),
    encodeElement(TAG.extensions, encodeSequence(...extensions)),
  );
  const signature = sign('sha256', tbsCertificate, issuer.privateKey);
  const der = encodeSequence(
    tbsCertificate,
    algorithm,
    encodeElement(TAG.bitString, [0, ...signature]),
  );
  return { commonName, privateKey, certificate: new X509Certificate(der) };
}

function encodeName(commonName: string): Buffer {
  const value = encodeElement(TAG.teletexString, Buffer.from(commonName, 'latin1'));
  return encodeSequence(
    encodeElement(TAG.set, encodeSequence(encodeObjectId(COMMON_NAME_ID), value)),
  );
}

function encodeExtension(extensionId: string, value: Buffer): Buffer {
  return encodeSequence(encodeObjectId(extensionId), encodeElement(TAG.octetString, value));
}

function encodeObjectId(objectId: string): Buffer {
  const [first = 0, second = 0, ...arcs] = objectId.split('.').map(Number);
  const bytes = [first * 40 + second, ...arcs].flatMap(arc =>
    toDigits(arc, 128).map((digit, index, digits) =>
      index < digits.length - 1 ? digit + 0x80 : digit,
    ),
  );
  return encodeElement(TAG.objectId, bytes);
}

function encodeSequence(...elements: Buffer[]): Buffer {
  return encodeElement(TAG.sequence, Buffer.concat(elements));
}

function encodeElement(tag: number, content: Buffer | number[]): Buffer {
  const digits = toDigits(content.length, 256);
  const length = content.length < 0x80 ? digits : [0x80 + digits.length, ...digits];
  return Buffer.from([tag, ...length, ...content]);
}

function toDigits(value: number, base: number): number[] {
  return value < base ? [value] : [...toDigits(Math.floor(value / base), base), value % base];
}
