import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS, type ColorName } from "@/src/lib/theme";

type Props = { fraction: number; color?: ColorName; height?: number };

/** A static bar, light enough for long lists. Decorative: the text beside it states the value. */
export function Meter({ fraction, color = "accent", height = 8 }: Props): ReactNode {
  const { colors } = useTheme();
  const width = `${100 * Math.min(fraction, 1)}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.bar, { width, height, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.round },
});
