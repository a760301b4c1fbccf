const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone(name)` and restores the default zone after each test.
 * Jest gives tests a copy of `process.env`, so assigning `TZ` inside a test has no effect.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.defaultTimeZone;
    }
  }
};
