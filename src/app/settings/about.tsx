import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import licenses from "@/content/licenses.generated.json";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { shareLog } from "@/src/lib/components/failure/share-log";
import { StackHeader } from "@/src/lib/components/headers";
import { SectionTitle } from "@/src/lib/components/list-section";
import { Mascot } from "@/src/lib/components/mascot";
import { Screen } from "@/src/lib/components/screen";
import { LicenseRow } from "@/src/lib/components/settings/license-row";
import { useServices } from "@/src/lib/contexts/services-context";
import { SPACING } from "@/src/lib/theme";

export default function AboutRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("settings.pages.about")} />} isScrollable={false}>
      <FlatList
        data={licenses.entries}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={Introduction}
        contentContainerStyle={styles.list}
        renderItem={({ item: { textIndexes, ...entry } }) => (
          <LicenseRow {...entry} texts={textIndexes.map((index) => licenses.texts[index])} />
        )}
      />
    </Screen>
  );
}

function Introduction(): ReactNode {
  const { t } = useTranslation();
  const version = useServices().device.config.appVersion;
  return (
    <>
      <View style={styles.introduction}>
        <Mascot mood="singing" />
        <AppText variant="title">{t("common.appName")}</AppText>
        <AppText variant="label" color="textMuted">
          {t("about.version", { version })}
        </AppText>
        <AppText isCentered>{t("about.description")}</AppText>
        <Button
          variant="text"
          icon="share-variant"
          label={t("failure.shareLog")}
          onPress={shareLog}
        />
      </View>
      <SectionTitle>{t("about.licenses")}</SectionTitle>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, padding: SPACING.lg },
  introduction: { alignItems: "center", gap: SPACING.xs },
});
