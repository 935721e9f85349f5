import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { SPACING } from "@/src/lib/theme";
import { AppText } from "./app-text";

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
      {children}
    </AppText>
  );
}

/** A card of rows with a separator between them. */
export function ListSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  const theme = useTheme();
  const separatorStyle = [styles.separator, { borderColor: theme.colors.page }];
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={theme.styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && separatorStyle}>
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs },
  separator: { borderTopWidth: 1 },
});
