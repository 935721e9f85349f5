import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { SPACING, type ColorName } from "@/src/lib/theme";

type Props = { icon: IconName; text: string; color?: ColorName };

export function DetailRow({ icon, text, color = "textMuted" }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={19} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
