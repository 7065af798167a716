import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { bundleFunctions } from '../../functions/bundleFunctions';
import functionsPackage from '../../functions/package.json';
import { EMULATOR_HOST, getEmulatorPorts } from './emulatorSettings';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/**
 * Writes a Firebase project that has the dev functions and the ports of `portOffset`, and returns
 * its directory. It is apart from `functions/`, so a deploy cannot upload the test verifiers.
 */
export async function prepareEmulatorProject(portOffset: number): Promise<string> {
  const projectDirectory = path.join(ROOT_DIRECTORY, 'build/emulators', `offset-${portOffset}`);
  const functionsDirectory = path.join(projectDirectory, 'functions');
  const { main, dependencies } = functionsPackage;

  await mkdir(functionsDirectory, { recursive: true });
  await bundleFunctions(
    path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
    path.join(functionsDirectory, main),
  );
  await writeFile(
    path.join(functionsDirectory, 'package.json'),
    JSON.stringify({ main, dependencies }),
  );
  await writeFile(
    path.join(projectDirectory, 'firebase.json'),
    JSON.stringify(createEmulatorConfig(portOffset)),
  );
  return projectDirectory;
}

function createEmulatorConfig(portOffset: number) {
  const ports = getEmulatorPorts(portOffset);
  const host = EMULATOR_HOST;
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: { source: 'functions', runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
    },
  };
}
