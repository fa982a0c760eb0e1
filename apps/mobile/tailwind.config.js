const { palettes, radii } = require("@longlead/shared/theme/tokens");

module.exports = {
  content: [`${__dirname}/{app,src}/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
