const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(process.cwd());
// On two cores the default is one worker, which leaves a core idle.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = withNativeWind(config, {
  input: require.resolve("./global.css"),
  // NativeWind's default of 14 would make every spacing smaller on a device than in a browser.
  inlineRem: 16,
});
