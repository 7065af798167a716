import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { createVerifiers } from '../createVerifiers';

function listConfiguredProviders(environment: Record<string, string>) {
  const { identity, purchase } = createVerifiers(environment);
  return Object.entries({ ...identity, ...purchase })
    .filter(([, verifier]) => verifier !== null)
    .map(([provider]) => provider);
}

describe('createVerifiers', () => {
  it('configures no provider by default', () => {
    expect(listConfiguredProviders({})).toEqual([]);
  });

  it('configures no provider from an unedited .env.example', () => {
    const example = readFileSync(path.join(__dirname, '../../../.env.example'), 'utf8');
    expect(listConfiguredProviders(parseEnv(example) as Record<string, string>)).toEqual([]);
  });

  it.each([
    ['icloud', 'ICLOUD_API_TOKEN', 'api-token'],
    ['google', 'GOOGLE_SERVER_CLIENT_ID', 'client-id'],
    ['app_store', 'APP_STORE_ENVIRONMENTS', 'Production'],
    ['play_store', 'PLAY_STORE_ENABLED', 'true'],
  ])('configures only %s from %s', (provider, name, value) => {
    expect(listConfiguredProviders({ [name]: value })).toEqual([provider]);
  });

  it('names a setting that has an invalid value', () => {
    expect(() => createVerifiers({ APP_STORE_ENVIRONMENTS: 'Xcode' })).toThrow(
      'APP_STORE_ENVIRONMENTS',
    );
  });
});
