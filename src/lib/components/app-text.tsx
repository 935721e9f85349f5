import type { ReactNode } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { TYPOGRAPHY, type ColorName } from "@/src/lib/theme";
import { joinHangulWords } from "./join-hangul-words";

/** Large type grows less with the system's text size, as it does in the platforms' own styles. */
const MAX_FONT_SCALES = { display: 1.3, title: 1.6, heading: 2, body: 2, label: 2, caption: 2 };

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  children,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const wrappedChildren =
    Platform.OS === "android" && typeof children === "string"
      ? joinHangulWords(children)
      : children;

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      accessibilityLabel={wrappedChildren === children ? undefined : (children as string)}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    >
      {wrappedChildren}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
