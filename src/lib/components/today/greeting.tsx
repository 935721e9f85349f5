import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Mascot } from "@/src/lib/components/mascot";
import type { DayPlan } from "@/src/lib/data/records";
import { useSettings } from "@/src/lib/hooks/settings/use-settings";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import { useScreenSize } from "@/src/lib/hooks/use-screen-size";
import { SPACING } from "@/src/lib/theme";

export function Greeting({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat("full");
  const name = useSettings().displayName;
  const { isWideScreen } = useScreenSize();
  const greeting = plan.completed ? "doneGreeting" : "greeting";
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {formatDate(plan.dateKey)}
        </AppText>
        <AppText variant="heading">
          {name === null ? t(`today.${greeting}`) : t(`today.${greeting}WithName`, { name })}
        </AppText>
      </View>
      {isWideScreen && <Mascot mood={plan.completed ? "cheering" : "singing"} width={100} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingLeft: SPACING.xs },
  text: { flex: 1 },
});
