const { TestEnvironment } = require("jest-environment-node");

/** Adds `setProcessTimeZone`. A test's own `process.env` is a copy, on which `TZ` has no effect. */
module.exports = class NodeEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = this.originalTimeZone;
  }
};
