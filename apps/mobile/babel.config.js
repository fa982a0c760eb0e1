const EXPO_PRESET_OPTIONS = { jsxImportSource: "nativewind" };

module.exports = {
  presets: [["babel-preset-expo", EXPO_PRESET_OPTIONS], "nativewind/babel"],
  overrides: [
    {
      // Jest then transforms only the library modules that the app uses.
      include: (filePath) => Boolean(filePath?.includes("node_modules")),
      env: {
        test: {
          presets: [["babel-preset-expo", { ...EXPO_PRESET_OPTIONS, lazyImports: () => true }]],
        },
      },
    },
  ],
};
