import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { useModelStatus } from "@/src/lib/hooks/audio/use-model-status";
import { useScreenSize } from "@/src/lib/hooks/use-screen-size";
import { SPACING, TONE_COLORS } from "@/src/lib/theme";
import { DownloadProgress } from "./download-progress";

/** Leads to Setup for as long as practice cannot run. */
export function ModelBanner(): ReactNode {
  const { colors } = useTheme();
  const { isWideScreen } = useScreenSize();
  const { isModelReady, failure, title, message } = useModelStatus();
  if (isModelReady) return null;

  const { foreground, background } = TONE_COLORS[failure ? "danger" : "accent"];
  return (
    <Touchable
      accessibilityLabel={`${title}, ${message}`}
      onPress={() => router.navigate("/setup")}
    >
      <Card style={{ backgroundColor: colors[background] }}>
        <View style={styles.row}>
          {isWideScreen && (
            <Icon name={failure ? "alert-circle-outline" : "download"} color={foreground} />
          )}
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption">{message}</AppText>
          </View>
          <Icon name="chevron-right" color={foreground} />
        </View>
        <DownloadProgress />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
