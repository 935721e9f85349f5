import { getContrast } from "color2k";
import { DARK_THEME, LIGHT_THEME, TONE_COLORS, type ColorName } from "./theme";

const SOURCE_COLORS = ["native", "recording", "ownVoice"] as const;
const FILL_COLORS = ["accent", "success", "danger", ...SOURCE_COLORS] as const;
const TEXT_COLORS = ["text", "textMuted", "warning", ...FILL_COLORS] as const;

const COMBINATIONS = [
  ...TEXT_COLORS.flatMap((color) => [
    [color, "page"],
    [color, "surface"],
  ]),
  ...FILL_COLORS.map((color) => ["onAccent", color]),
  ...SOURCE_COLORS.map((color) => [color, `${color}Soft`]),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) =>
    [foreground, "text", "textMuted"].map((color) => [color, background]),
  ),
] as [ColorName, ColorName][];

test.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("all text in the %s theme meets WCAG AA contrast", (_, { colors }) => {
  const failures = COMBINATIONS.filter(
    ([text, fill]) => getContrast(colors[text], colors[fill]) < 4.5,
  );
  expect(failures).toEqual([]);
});
