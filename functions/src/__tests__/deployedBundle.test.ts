import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { EMULATOR_PROJECT_ID } from '../../../dev/emulators/emulatorSettings';
import { UNLOCK_PRODUCT_ID } from '../../../src/domain/product';
import { CALLABLE_NAMES } from '../../../src/domain/serverContract';
import { bundleFunctions } from '../../bundleFunctions';

const ENTRY_FILE = path.resolve(__dirname, '../index.ts');
const BUNDLE_FILE = path.resolve(__dirname, '../../../build/deployed-bundle-test/index.js');

let inputFiles: string[];
beforeAll(async () => {
  ({ inputFiles } = await bundleFunctions(ENTRY_FILE, BUNDLE_FILE));
});

/** Evaluates `expression` in a Node process that has loaded the bundle as `bundle`. */
function evaluateInBundle(expression: string, settings: Record<string, string> = {}): unknown {
  const script = `const bundle = require(${JSON.stringify(BUNDLE_FILE)});
    Promise.resolve(${expression}).then(value => console.log(JSON.stringify(value)));`;
  const env = {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    NODE_ENV: 'production',
    ...settings,
  };
  return JSON.parse(execFileSync(process.execPath, ['-e', script], { env, encoding: 'utf8' }));
}

function getRefusalReason(name: string, data: object, settings: Record<string, string>) {
  const auth = { uid: 'caller', token: { firebase: { sign_in_provider: 'custom' } } };
  return evaluateInBundle(
    `bundle.${name}.run(${JSON.stringify({ data, auth })}).catch(error => error.details.reason)`,
    settings,
  );
}

// iCloud and Play stay unconfigured, because their verifiers would call the real services.
describe('deployed bundle', () => {
  it.each([
    ['icloud', {}, 'provider_not_configured'],
    ['google', { GOOGLE_SERVER_CLIENT_ID: 'client-id' }, 'token_refused'],
  ])('refuses a test login for %s with the settings %j', (provider, settings, expectedReason) => {
    const data = { provider, token: 'test-login:a' };
    expect(getRefusalReason('exchangeIdentityToken', data, settings)).toBe(expectedReason);
  });

  it.each([
    ['play_store', {}, 'provider_not_configured'],
    ['app_store', { APP_STORE_ENVIRONMENTS: 'Production,Sandbox' }, 'token_refused'],
  ])('refuses a test purchase for %s with the settings %j', (store, settings, expectedReason) => {
    const data = { store, productId: UNLOCK_PRODUCT_ID, purchaseToken: 'test-purchase:1' };
    expect(getRefusalReason('verifyPurchase', data, settings)).toBe(expectedReason);
  });

  it('contains only functions/, the domain and libraries', () => {
    const allowedPath = /^(functions\/src|src\/domain)\/|node_modules\//;
    expect(inputFiles.filter(file => !allowedPath.test(file))).toEqual([]);
  });

  it('exports exactly the callables, each with a timeout and an instance limit', () => {
    const limits = { timeoutSeconds: expect.any(Number), maxInstances: expect.any(Number) };
    expect(
      evaluateInBundle('Object.keys(bundle).sort().map(name => [name, bundle[name].__endpoint])'),
    ).toEqual([...CALLABLE_NAMES].sort().map(name => [name, expect.objectContaining(limits)]));
  });
});
