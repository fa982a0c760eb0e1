const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: require.resolve("./global.css"),
  // NativeWind's default of 14 would make every spacing smaller on a device than in a browser.
  inlineRem: 16,
});
