const Environment = require(require('jest-expo/jest-preset').testEnvironment);

/** Gives tests `travelTo(zone)`. A test's own `process.env` is a copy, which Node's clock ignores. */
module.exports = class extends Environment {
  homeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.travelTo = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.homeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
