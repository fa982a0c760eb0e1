const lightColors = {
  ground: "#F4F6FA",
  card: "#FFFFFF",
  hairline: "#E6EBF1",
  outline: "#CFD7E1",
  heading: "#223D69",
  ink: "#0E1B2C",
  quiet: "#5A6980",
  primary: "#223D69",
  onPrimary: "#FFFFFF",
  accent: "#0F7A8A",
  accentTint: "#E8F4F6",
  accentInk: "#0B6573",
  good: "#176B43",
  goodTint: "#DEF5E9",
  caution: "#75602F",
  cautionTint: "#F6F1E6",
  danger: "#A8434B",
  dangerTint: "#F8ECED",
  dangerFill: "#A8434B",
  stage: "#0E1B2C",
  stageControl: "#3A4A63",
  scrim: "#0E1B2CB8",
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

const darkColors: Palette = {
  ...lightColors,
  ground: "#0C1522",
  card: "#162235",
  hairline: "#25344B",
  outline: "#3B4D69",
  heading: "#D5E2F7",
  ink: "#EAF0F8",
  quiet: "#A3B2C8",
  primary: "#35599A",
  accentTint: "#12363F",
  accentInk: "#86D5E1",
  good: "#86DBAE",
  goodTint: "#133626",
  caution: "#E3C887",
  cautionTint: "#372F1B",
  danger: "#F2A5AB",
  dangerTint: "#3F2026",
  scrim: "#03070DC7",
};

export const palettes: Record<"light" | "dark", Palette> = { light: lightColors, dark: darkColors };

export const radii = { card: 22, field: 14, bubble: 18 };

export const fontSizes = {
  display: 32,
  title: 24,
  header: 20,
  row: 16,
  body: 15,
  meta: 13,
  pill: 12,
};

export const cardShadow = "0 4px 14px rgba(15, 42, 68, 0.06)";

/** The tokens as CSS custom properties, for the pages that are plain DOM. */
export function buildTokenStylesheet(): string {
  const toPixelEntries = (prefix: string, sizes: Record<string, number>): [string, string][] =>
    Object.entries(sizes).map(([name, size]) => [`--${prefix}-${name}`, `${size}px`]);
  const toRootRule = (entries: [string, string][]): string =>
    `:root{${entries.map((entry) => entry.join(":")).join(";")}}`;
  const lightRule = toRootRule([
    ...Object.entries(buildColorVariables(palettes.light)),
    ...toPixelEntries("radius", radii),
    ...toPixelEntries("text", fontSizes),
    ["--shadow", cardShadow],
  ]);
  return `${lightRule}@media (prefers-color-scheme: dark){${toRootRule(Object.entries(buildColorVariables(palettes.dark)))}}`;
}

export function buildColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value]));
}
