import type { TextStyle, ViewStyle } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { card: 8, sheet: 16, round: 999 } as const;

/** The smallest side of anything that can be tapped, in points. */
export const MIN_TARGET_SIZE = 44;

/** Text and cards stay this narrow on a tablet or an unfolded phone, in points. */
export const MAX_CONTENT_WIDTH = 560;

/** Headers and footers do not scroll, so their text must leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 30, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;

const LIGHT_PALETTE = {
  page: "#eeeef2",
  surface: "#ffffff",
  surfaceMuted: "#e4e4ea",
  border: "#d6d6de",
  /** The edge of a control whose shape must be seen: 3:1 against page and surface. */
  outline: "#84848f",
  text: "#18181d",
  textMuted: "#5c5c68",
  accent: "#8420e6",
  accentSoft: "#f0e2ff",
  /** Text and icons on accent, success, danger and the three source colours. */
  onAccent: "#ffffff",
  success: "#176e30",
  successSoft: "#d8f3dc",
  danger: "#b91f2b",
  dangerSoft: "#fde3e4",
  warning: "#855400",
  warningSoft: "#fff0cf",
  native: "#1259c7",
  nativeSoft: "#e0ecff",
  recording: "#a8420a",
  recordingSoft: "#ffe9da",
  ownVoice: "#086b62",
  ownVoiceSoft: "#d6f3ef",
  scrim: "#00000080",
  skin: "#f6e3d8",
  skinOutline: "#a07f70",
  tongue: "#f29aa5",
  tongueOutline: "#b8475c",
  teeth: "#ffffff",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  page: "#0b0b0e",
  surface: "#1b1b21",
  surfaceMuted: "#2a2a32",
  border: "#34343d",
  outline: "#777784",
  text: "#ececf1",
  textMuted: "#a6a6b3",
  accent: "#c08bff",
  accentSoft: "#311d4a",
  onAccent: "#16101f",
  success: "#6fd68a",
  successSoft: "#14331d",
  danger: "#ff8f96",
  dangerSoft: "#42191d",
  warning: "#f5bd56",
  warningSoft: "#382a0d",
  native: "#7fb2ff",
  nativeSoft: "#152a4a",
  recording: "#ffa56b",
  recordingSoft: "#412310",
  ownVoice: "#5ad4c5",
  ownVoiceSoft: "#0f3430",
  scrim: "#000000b3",
  skin: "#40363a",
  skinOutline: "#9c8a8c",
  tongue: "#b85668",
  tongueOutline: "#f5a9b5",
  teeth: "#e6e2da",
};

/** The colour pairs of chips and notices. */
export const TONE_COLORS = {
  neutral: { foreground: "textMuted", background: "surfaceMuted" },
  accent: { foreground: "accent", background: "accentSoft" },
  success: { foreground: "success", background: "successSoft" },
  warning: { foreground: "warning", background: "warningSoft" },
  danger: { foreground: "danger", background: "dangerSoft" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

export type Theme = {
  isDark: boolean;
  colors: Palette;
  styles: Record<"page" | "card" | "pressed" | "disabled", ViewStyle>;
};

function createTheme(colors: Palette, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    styles: {
      page: { flex: 1, backgroundColor: colors.page },
      card: { backgroundColor: colors.surface, borderRadius: RADIUS.card },
      pressed: { opacity: 0.65 },
      disabled: { opacity: 0.4 },
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createTheme(DARK_PALETTE, true);
