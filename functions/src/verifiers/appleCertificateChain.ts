import { X509Certificate } from 'node:crypto';
import { z } from 'zod/v3';
import { listExtensionIds } from './listExtensionIds';

// Apple's root also anchors developers' certificates. These extensions mark the App Store's own.
const INTERMEDIATE_EXTENSION_ID = '2a864886f76364060201'; // 1.2.840.113635.100.6.2.1
const LEAF_EXTENSION_ID = '2a864886f76364060b01'; // 1.2.840.113635.100.6.11.1

const certificateSchema = z
  .string()
  .transform(base64 => new X509Certificate(Buffer.from(base64, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

export type CertificateChain = [
  leaf: X509Certificate,
  intermediate: X509Certificate,
  root: X509Certificate,
];

/** Parses a JWS `x5c` header. Throws unless it is an App Store chain that ends in the pinned root. */
export function verifyCertificateChain(x5c: unknown, rootFingerprint: string): CertificateChain {
  const chain = chainSchema.parse(x5c);
  const [leaf, intermediate, root] = chain;
  if (root.fingerprint256 !== rootFingerprint) {
    throw new Error('The root certificate is not the pinned root');
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('A certificate is not issued by the next CA in x5c');
  }
  if (
    !hasExtension(intermediate, INTERMEDIATE_EXTENSION_ID) ||
    !hasExtension(leaf, LEAF_EXTENSION_ID)
  ) {
    throw new Error('A certificate lacks its App Store extension');
  }
  return chain;
}

export function isChainValidAt(chain: CertificateChain, instant: number): boolean {
  return chain.every(
    ({ validFrom, validTo }) => Date.parse(validFrom) <= instant && instant <= Date.parse(validTo),
  );
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, extensionId: string): boolean {
  return listExtensionIds(certificate).includes(extensionId);
}
