import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { SPACING } from "@/src/lib/theme";

type LegendEntry = { symbol: ReactNode; label: string };

/** Hidden from screen readers, which get a description of the marks themselves. */
export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ symbol, label }) => (
        <View key={label} style={styles.entry}>
          {symbol}
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
  entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
