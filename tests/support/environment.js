const { TestEnvironment } = require('jest-environment-node');

/** Adds setTimeZone. Inside a test, process.env is a copy whose TZ has no effect on Date. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = 'America/New_York') => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }
};
