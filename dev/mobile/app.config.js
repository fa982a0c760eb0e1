require("tsx/cjs");

module.exports = require("../../apps/mobile/app.config.ts").default;
