module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Leaves Paper's unused components out of the bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
