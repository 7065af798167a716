import {
  DEV_PORT_OFFSET,
  getEmulatorPorts,
  parsePortOffset,
  TEST_PORT_OFFSET,
} from '../emulatorSettings';

describe('getEmulatorPorts', () => {
  it('gives development and tests no port in common', () => {
    const ports = [DEV_PORT_OFFSET, TEST_PORT_OFFSET].flatMap(offset =>
      Object.values(getEmulatorPorts(offset)),
    );
    expect([...new Set(ports)]).toEqual(ports);
  });
});

describe('parsePortOffset', () => {
  it.each([undefined, ''])('returns the default for %p', value => {
    expect(parsePortOffset(value, 10)).toBe(10);
  });

  it('prefers an explicit 0 to the default', () => {
    expect(parsePortOffset('0', 10)).toBe(0);
  });

  it.each(['-1', '1.5', 'ten', '60000'])('rejects "%s"', value => {
    expect(() => parsePortOffset(value, 10)).toThrow('EMULATOR_PORT_OFFSET must be an integer');
  });
});
