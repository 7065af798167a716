import { SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { expectServerError } from '../../__tests__/expectServerError';
import { createAppStoreVerifier } from '../appStoreVerifier';
import {
  createTestCertificate,
  type TestCertificate,
  type TestCertificateOptions,
} from './createTestCertificate';

const SIGNED_DATE = Date.UTC(2021, 0, 1);
const validTransaction = {
  transactionId: '2000000002',
  originalTransactionId: '2000000001',
  bundleId: 'com.snipling',
  productId: 'com.snipling.unlock',
  type: 'Non-Consumable',
  environment: 'Production',
  signedDate: SIGNED_DATE,
};

const root = createTestCertificate({ commonName: 'Root', isCa: true });
const foreignRoot = createTestCertificate({ commonName: 'Root', isCa: true });
const intermediate = createIntermediate();
const leaf = createLeaf();

const verifyTransaction = createAppStoreVerifier({
  rootFingerprint: root.certificate.fingerprint256,
  bundleId: 'com.snipling',
  environments: ['Production'],
});

function createIntermediate(options: Partial<TestCertificateOptions> = {}) {
  return createTestCertificate({
    commonName: 'Intermediate',
    isCa: true,
    issuer: root,
    extensionId: '1.2.840.113635.100.6.2.1',
    ...options,
  });
}

function createLeaf(options: Partial<TestCertificateOptions> = {}) {
  return createTestCertificate({
    commonName: 'Leaf',
    isCa: false,
    issuer: intermediate,
    extensionId: '1.2.840.113635.100.6.11.1',
    ...options,
  });
}

function signTransaction(
  fields: JWTPayload = {},
  chain = [leaf, intermediate, root],
  signer = leaf,
) {
  const x5c = chain.map(({ certificate }) => certificate.raw.toString('base64'));
  return new SignJWT({ ...validTransaction, ...fields })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(signer.privateKey);
}

function signUnderIntermediate(issuer: TestCertificate, chainRoot = root) {
  const signer = createLeaf({ issuer });
  return signTransaction({}, [signer, issuer, chainRoot], signer);
}

function signWithLeaf(signer: TestCertificate) {
  return signTransaction({}, [signer, intermediate, root], signer);
}

function expectRefusal(signedTransaction: string, messagePart?: string) {
  return expectServerError(verifyTransaction(signedTransaction), 'token_refused', messagePart);
}

describe('App Store verifier', () => {
  it('accepts a purchase whose certificates were valid at signedDate and have expired since', async () => {
    expect(await verifyTransaction(await signTransaction())).toEqual({
      purchaseId: 'Production:2000000001',
      isRefunded: false,
      statusAt: SIGNED_DATE,
    });
  });

  it('reports a revoked transaction as the refund of the same purchase', async () => {
    const refund = await signTransaction({
      revocationDate: SIGNED_DATE + 1,
      signedDate: SIGNED_DATE + 2,
    });
    expect(await verifyTransaction(refund)).toEqual({
      purchaseId: 'Production:2000000001',
      isRefunded: true,
      statusAt: SIGNED_DATE + 2,
    });
  });

  it.each([
    ['bundleId', 'com.example.other'],
    ['productId', 'com.snipling.tip'],
    ['type', 'Consumable'],
    ['environment', 'Sandbox'],
    ['environment', 'Xcode'],
  ])('refuses a transaction whose %s is %s', async (field, value) => {
    await expectRefusal(await signTransaction({ [field]: value }), field);
  });

  it.each([2019, 2023])(
    'refuses a transaction signed in %i, outside the validity period',
    async year => {
      await expectRefusal(
        await signTransaction({ signedDate: Date.UTC(year, 0, 1) }),
        'signedDate',
      );
    },
  );

  it('refuses a refund whose payload was replaced with a purchase', async () => {
    const [header, , signature] = (await signTransaction({ revocationDate: SIGNED_DATE })).split(
      '.',
    );
    const [, purchasePayload] = (await signTransaction()).split('.');
    await expectRefusal([header, purchasePayload, signature].join('.'), 'signature');
  });

  it("refuses a transaction that is not signed with the leaf's key", async () => {
    await expectRefusal(
      await signTransaction({}, [leaf, intermediate, root], createLeaf()),
      'signature',
    );
  });

  it('refuses a chain that ends in another root', async () => {
    await expectRefusal(
      await signUnderIntermediate(createIntermediate({ issuer: foreignRoot }), foreignRoot),
      'pinned root',
    );
  });

  it('refuses a foreign chain to which the pinned root was appended', async () => {
    await expectRefusal(
      await signUnderIntermediate(createIntermediate({ issuer: foreignRoot })),
      'not issued by',
    );
  });

  it('refuses a leaf from another intermediate', async () => {
    await expectRefusal(
      await signWithLeaf(createLeaf({ issuer: createIntermediate() })),
      'not issued by',
    );
  });

  it('refuses an intermediate that is not a CA', async () => {
    await expectRefusal(
      await signUnderIntermediate(createIntermediate({ isCa: false })),
      'not issued by',
    );
  });

  it('refuses an intermediate without the App Store extension', async () => {
    await expectRefusal(
      await signUnderIntermediate(createIntermediate({ extensionId: undefined })),
      'extension',
    );
  });

  it('refuses a leaf without the App Store extension', async () => {
    await expectRefusal(await signWithLeaf(createLeaf({ extensionId: undefined })), 'extension');
  });

  it('refuses a leaf that has the bytes of the App Store extension only in its subject', async () => {
    const commonName = Buffer.from('060a2a864886f76364060b01', 'hex').toString('latin1');
    await expectRefusal(
      await signWithLeaf(createLeaf({ commonName, extensionId: undefined })),
      'extension',
    );
  });

  it('refuses a chain of two certificates', async () => {
    await expectRefusal(await signTransaction({}, [leaf, intermediate]));
  });

  it('refuses an unsigned transaction', async () => {
    await expectRefusal(new UnsecuredJWT(validTransaction).encode());
  });

  it('refuses a token that is not a JWS', async () => {
    await expectRefusal('not-a-jws');
  });
});
