import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import {
  CALLABLE_NAMES,
  FUNCTIONS_REGION,
  getServerErrorReason,
} from '../../src/domain/serverContract';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, getEmulatorPorts } from './emulatorSettings';
import { prepareEmulatorProject } from './prepareEmulatorProject';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;
const LOG_FILE_NAME = 'emulators.log';
const READY_LINE = 'EMULATORS_READY';

// `emulators:exec` runs this script once the emulators are up, and exports the data and shuts down
// when it ends. It ends when its stdin closes, which also happens if this process is killed.
const KEEP_ALIVE_SCRIPT = `node -e "console.log('${READY_LINE}'); process.stdin.resume()"`;

export interface EmulatorOptions {
  portOffset: number;
  /** Imported at start and exported at stop. Without it, the emulators start empty. */
  dataDirectory?: string;
}

export interface RunningEmulators {
  /** Resolves when the data is exported and every emulator process has exited. Idempotent. */
  stop(): Promise<void>;
}

export class FirebaseCliNotFoundError extends Error {
  constructor() {
    super(
      'The Firebase CLI is not on PATH. Install Java 21 or later and run "npm install --global firebase-tools".',
    );
  }
}

/** Starts the Auth, Firestore and Functions emulators, and resolves once each function responds. */
export async function startEmulators({
  portOffset,
  dataDirectory,
}: EmulatorOptions): Promise<RunningEmulators> {
  const projectDirectory = await prepareEmulatorProject(portOffset);
  const logFile = path.join(projectDirectory, LOG_FILE_NAME);
  const cli = await spawnFirebaseCli(projectDirectory, logFile, dataDirectory);
  const exited = once(cli, 'exit');

  async function stop() {
    cli.stdin?.destroy();
    await exited;
  }

  try {
    await waitUntilReady(cli, logFile);
    await Promise.all(CALLABLE_NAMES.map(name => assertFunctionResponds(name, portOffset)));
  } catch (error) {
    await stop();
    throw new Error(
      `The emulators failed to start. ${String(error)}\n${readFileSync(logFile, 'utf8')}`,
      { cause: error },
    );
  }
  return { stop };
}

async function spawnFirebaseCli(projectDirectory: string, logFile: string, dataDirectory?: string) {
  const dataArguments = dataDirectory
    ? ['--import', path.resolve(dataDirectory), '--export-on-exit']
    : [];
  // The CLI finds its hub through a temporary file that is named after the project id only, so
  // each port offset needs its own directory. It holds Unix sockets, whose paths must be short.
  const temporaryDirectory = path.join(tmpdir(), `snipling-${path.basename(projectDirectory)}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  const logDescriptor = openSync(logFile, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      KEEP_ALIVE_SCRIPT,
      '--only',
      'auth,firestore,functions',
      '--project',
      EMULATOR_PROJECT_ID,
      ...dataArguments,
    ],
    {
      cwd: projectDirectory,
      stdio: ['pipe', logDescriptor, logDescriptor],
      // Its own process group, so Ctrl-C in the terminal cannot interrupt the export.
      detached: true,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        // Seconds. The default of 10 is too short on a busy machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Discovers the functions through a file instead of a server on a random port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        TMPDIR: temporaryDirectory,
      },
    },
  );
  closeSync(logDescriptor);
  try {
    await once(cli, 'spawn');
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ENOENT'
      ? new FirebaseCliNotFoundError()
      : error;
  }
  return cli;
}

async function waitUntilReady(cli: ChildProcess, logFile: string) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!readFileSync(logFile, 'utf8').split('\n').includes(READY_LINE)) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw new Error(`The Firebase CLI exited with ${cli.exitCode ?? cli.signalCode}`);
    }
    if (Date.now() > deadline) {
      cli.kill('SIGINT');
      throw new Error(`The Firebase CLI was not ready after ${STARTUP_TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** The CLI reports success even when the functions fail to load, so each one is called. */
async function assertFunctionResponds(name: string, portOffset: number) {
  const origin = `http://${EMULATOR_HOST}:${getEmulatorPorts(portOffset).functions}`;
  const response = await fetch(`${origin}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
    signal: AbortSignal.timeout(STARTUP_TIMEOUT_MS),
  });
  const body = (await response.json().catch(() => null)) as { error?: unknown } | null;
  if (getServerErrorReason(body?.error) !== 'invalid_request') {
    throw new Error(`Function ${name} did not load: HTTP ${response.status}`);
  }
}
