import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { SectionTitle } from "@/src/lib/components/list-section";
import { Notice } from "@/src/lib/components/notice";
import type { AudioUsage } from "@/src/lib/data/audio/recordings";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import type { AudioStorageControls } from "@/src/lib/hooks/settings/use-audio-storage";
import { SPACING } from "@/src/lib/theme";
import { QuotaPicker } from "./quota-picker";
import { RecordedDayRow } from "./recorded-day-row";
import { UsageCard } from "./usage-card";

type Props = { usage: AudioUsage; days: DaySummary[]; controls: AudioStorageControls };

export function AudioStorageList({ usage, days, controls }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      data={days}
      keyExtractor={(day) => day.dateKey}
      renderItem={({ item: day }) => (
        <RecordedDayRow day={day} onDelete={() => controls.requestDeletion({ kind: "day", day })} />
      )}
      ListHeaderComponent={<Overview usage={usage} controls={controls} />}
      ListEmptyComponent={<Notice tone="neutral" message={t("audioStorage.empty")} />}
      contentContainerStyle={styles.list}
    />
  );
}

function Overview({ usage, controls }: Omit<Props, "days">): ReactNode {
  const { t } = useTranslation();
  const { quotaMB, pendingDeletion, hasFailed, selectQuota, requestDeletion } = controls;
  return (
    <View style={styles.overview}>
      <UsageCard {...usage} />
      <Card>
        <AppText role="heading" variant="heading">
          {t("audioStorage.quotaLabel")}
        </AppText>
        <QuotaPicker quotaMB={quotaMB} onChange={selectQuota} />
        {hasFailed && pendingDeletion === null && (
          <Notice tone="danger" message={t("audioStorage.changeFailed")} />
        )}
        <AppText variant="caption" color="textMuted">
          {t("audioStorage.quotaRule")}
        </AppText>
      </Card>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t("audioStorage.deleteAll.label")}
        disabled={usage.usedBytes === 0}
        onPress={() => requestDeletion({ kind: "all" })}
      />
      <SectionTitle>{t("audioStorage.daysTitle")}</SectionTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  overview: { gap: SPACING.md },
});
