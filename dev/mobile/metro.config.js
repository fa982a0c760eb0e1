module.exports = require("../../apps/mobile/metro.config.js");
