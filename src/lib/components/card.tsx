import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { SPACING } from "@/src/lib/theme";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useTheme().styles.card, styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md },
});
