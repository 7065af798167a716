const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Fixes the time zone and lets a test change it. A test sees only a copy of `process.env`, so the
 * assignment that Node reacts to has to happen here, outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone(DEFAULT_TIME_ZONE);
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setProcessTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
