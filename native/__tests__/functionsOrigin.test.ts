import { inMemoryPersistence } from 'firebase/auth';
import { createFirebaseBackend } from '../../src/platform/firebase/createFirebaseBackend';

jest.mock('react-native/Libraries/Blob/NativeBlobModule', () => null);

const reactNative = jest.requireActual<{ URL: typeof URL }>('react-native/Libraries/Blob/URL');
const NodeUrl = URL;

afterEach(() => {
  globalThis.URL = NodeUrl;
  jest.restoreAllMocks();
});

it("calls a function at the project's origin with React Native's URL class", async () => {
  globalThis.URL = reactNative.URL;
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ data: {} }));
  const connection = await createFirebaseBackend({
    appName: 'test',
    options: { apiKey: 'api-key', projectId: 'demo-snipling' },
    persistence: inMemoryPersistence,
  }).connect();

  await connection.verifyPurchase({
    store: 'app_store',
    productId: 'com.snipling.unlock',
    purchaseToken: 'token',
  });
  connection.close();

  expect(fetchMock).toHaveBeenCalledWith(
    'https://us-central1-demo-snipling.cloudfunctions.net/verifyPurchase',
    expect.anything(),
  );
});
