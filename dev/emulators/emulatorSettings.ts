// Browsers and phones import this module, so it uses no Node API.

/** The `demo-` prefix keeps the CLI and the SDKs away from any real project. */
export const EMULATOR_PROJECT_ID = 'demo-snipling';
export const EMULATOR_HOST = '127.0.0.1';

/** Options for the client SDK's `initializeApp`. The emulators accept any API key. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' };

export const DEV_PORT_OFFSET = 0;
export const TEST_PORT_OFFSET = 10;

const BASE_PORT = 9400;
const MAX_PORT_OFFSET = 50_000;

/** The ports are consecutive, so offsets that are 10 or more apart never collide. */
export function getEmulatorPorts(portOffset: number) {
  const firstPort = BASE_PORT + portOffset;
  return {
    auth: firstPort,
    firestore: firstPort + 1,
    functions: firstPort + 2,
    firestoreWebsocket: firstPort + 3,
    hub: firstPort + 4,
    logging: firstPort + 5,
    eventarc: firstPort + 6,
    tasks: firstPort + 7,
  };
}

export type EmulatorPorts = ReturnType<typeof getEmulatorPorts>;

/** Parses the value of the `EMULATOR_PORT_OFFSET` environment variable. */
export function parsePortOffset(value: string | undefined, defaultOffset: number): number {
  if (value === undefined || value === '') {
    return defaultOffset;
  }
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT_OFFSET) {
    throw new Error(
      `EMULATOR_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, received "${value}"`,
    );
  }
  return Number(value);
}
