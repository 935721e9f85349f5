import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/src/lib/components/chip";
import type { Pair } from "@/src/lib/content/types";
import { useServices } from "@/src/lib/contexts/services-context";

/** Opens the pair's sounds in the Sound Dictionary. */
export function SoundChip({ pair }: { pair: Pair }): ReactNode {
  const { t } = useTranslation();
  const { catalog } = useServices();
  const sounds = pair.soundIds.map((soundId) => `/${catalog.getSound(soundId).ipa}/`).join(" · ");
  return (
    <View style={styles.row}>
      <Chip
        icon="book-open-variant"
        label={t("result.soundLink", { sounds })}
        onPress={() => router.navigate(`/compare/${pair.id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center" },
});
