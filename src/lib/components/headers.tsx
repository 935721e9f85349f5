import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_PINNED_FONT_SCALE, SPACING } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { navigateBack } from "./navigation";

export function StackHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" accessibilityLabel={t("common.back")} onPress={navigateBack} />
      <HeaderTitle title={title} />
      {trailing}
    </View>
  );
}

export function TabHeader({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <HeaderTitle title={title} />
      <IconButton
        icon="cog"
        accessibilityLabel={t("settings.title")}
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
}

function HeaderTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="title"
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, padding: SPACING.xs },
  tabHeader: { paddingLeft: SPACING.lg + SPACING.xs },
  title: { flex: 1 },
});
