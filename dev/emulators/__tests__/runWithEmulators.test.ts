import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// No emulator starts here. The offset only keeps the generated project apart from a running one.
const UNUSED_PORT_OFFSET = '50000';

let binDirectory: string;
beforeEach(() => {
  binDirectory = mkdtempSync(path.join(tmpdir(), 'snipling-bin-'));
});
afterEach(() => rmSync(binDirectory, { recursive: true }));

function runWithEmulators() {
  const script = path.join(__dirname, '../runWithEmulators.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, process.execPath, '--version'], {
    env: { ...process.env, PATH: binDirectory, EMULATOR_PORT_OFFSET: UNUSED_PORT_OFFSET },
    encoding: 'utf8',
  });
}

describe('runWithEmulators', () => {
  it('fails without running the command when the Firebase CLI is missing', () => {
    expect(runWithEmulators()).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('The Firebase CLI is not on PATH'),
    });
  });

  it("fails with the CLI's output when the CLI exits during start-up", () => {
    writeFileSync(path.join(binDirectory, 'firebase'), '#!/bin/sh\necho "Port taken"\n', {
      mode: 0o755,
    });
    expect(runWithEmulators()).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('Port taken'),
    });
  });
});
