// Runs Metro, the browser preview and the Firebase emulators until Ctrl-C.
import concurrently from 'concurrently';
import {
  DEV_PORT_OFFSET,
  EMULATOR_HOST,
  getEmulatorPorts,
  parsePortOffset,
} from '../dev/emulators/emulatorSettings';
import { FirebaseCliNotFoundError, startEmulators } from '../dev/emulators/startEmulators';

const EMULATOR_DATA_DIRECTORY = '.emulator-data';

const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '5173';
const portOffset = parsePortOffset(process.env.EMULATOR_PORT_OFFSET, DEV_PORT_OFFSET);

/** The app works offline, so a failure here is reported and leaves the other servers running. */
async function startDevEmulators() {
  try {
    const emulators = await startEmulators({ portOffset, dataDirectory: EMULATOR_DATA_DIRECTORY });
    const { auth, firestore, functions } = getEmulatorPorts(portOffset);
    console.log(
      `Emulators ready on ${EMULATOR_HOST}: Auth ${auth}, Firestore ${firestore}, Functions ${functions}`,
    );
    return emulators;
  } catch (error) {
    console.error(error instanceof FirebaseCliNotFoundError ? error.message : error);
    console.error('Running without sync.');
    return null;
  }
}

async function runDevServers(): Promise<void> {
  console.log(`Preview  http://localhost:${previewPort}`);
  console.log(`Metro    http://localhost:${metroPort}`);
  console.log('Starting the Firebase emulators. Press Ctrl-C to stop everything.\n');

  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      isInterrupted = true;
    });
  }

  let isStarting = true;
  const emulatorStartup = startDevEmulators().finally(() => {
    isStarting = false;
  });
  const servers = concurrently(
    [
      { name: 'metro', command: `react-native start --no-interactive --port ${metroPort}` },
      { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await Promise.allSettled([servers.result]);
  process.exitCode = isInterrupted ? 0 : 1;

  if (isStarting) {
    console.log('The emulators are still starting, and stop as soon as they are up.');
  }
  const emulators = await emulatorStartup;
  if (emulators) {
    console.log(`Saving the emulators' data to ${EMULATOR_DATA_DIRECTORY}/`);
    await emulators.stop();
  }
}

void runDevServers();
