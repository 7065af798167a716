import { parsePortOffset, TEST_PORT_OFFSET } from './emulatorSettings';

/** Returns the port offset of the emulators that tests start and connect to. */
export function getTestPortOffset(): number {
  return parsePortOffset(process.env.EMULATOR_PORT_OFFSET, TEST_PORT_OFFSET);
}
