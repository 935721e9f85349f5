import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/src/lib/theme";

/** Buttons side by side, which wrap onto separate lines when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
