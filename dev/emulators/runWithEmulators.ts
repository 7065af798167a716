// Usage: tsx dev/emulators/runWithEmulators.ts <command> [arguments…]
// Runs the command against empty emulators and exits with its exit code.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from './startEmulators';
import { getTestPortOffset } from './testPortOffset';

async function runWithEmulators([command, ...commandArguments]: string[]): Promise<number> {
  if (command === undefined) {
    throw new Error('Usage: tsx dev/emulators/runWithEmulators.ts <command> [arguments…]');
  }
  const portOffset = getTestPortOffset();
  const emulators = await startEmulators({ portOffset });
  try {
    const child = spawn(command, commandArguments, {
      stdio: 'inherit',
      env: {
        ...process.env,
        EMULATOR_PORT_OFFSET: String(portOffset),
        METADATA_SERVER_DETECTION: 'none',
      },
    });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) {
      process.on(signal, () => child.kill(signal));
    }
    await once(child, 'exit');
    return child.exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

runWithEmulators(process.argv.slice(2)).then(
  exitCode => {
    process.exitCode = exitCode;
  },
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);
