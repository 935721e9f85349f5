import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { SPACING } from "@/src/lib/theme";

type Props = { name: string; license: string; texts: string[] };

export function LicenseRow({ name, license, texts }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={useTheme().styles.card}>
      <ListRow
        title={name}
        detail={license}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {texts.join("\n\n")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
