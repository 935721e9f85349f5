import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { SwitchRow } from "@/src/lib/components/list-row";
import { ListSection } from "@/src/lib/components/list-section";
import { Notice } from "@/src/lib/components/notice";
import { useServices } from "@/src/lib/contexts/services-context";
import type { ReminderTime } from "@/src/lib/data/settings";
import { useSettings } from "@/src/lib/hooks/settings/use-settings";
import { ReminderTimeRow } from "./reminder-time-row";

/** In the evening most learners are at home, where they can speak aloud. */
const DEFAULT_TIME: ReminderTime = { hour: 20, minute: 0 };

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { storage, device } = useServices();
  const time = useSettings().reminderTime;
  const update = useMutation({
    async mutationFn(reminderTime: ReminderTime | null) {
      if (reminderTime !== null && !(await device.notifications.requestPermission()))
        return "denied";
      await storage.settings.updateSettings({ reminderTime });
      return "saved";
    },
  });

  return (
    <>
      <ListSection title={t("reminder.section")}>
        <SwitchRow
          icon="bell-outline"
          title={t("reminder.title")}
          detail={t("reminder.detail")}
          value={time !== null}
          onChange={(isOn) => update.mutate(isOn ? DEFAULT_TIME : null)}
        />
        {time !== null && <ReminderTimeRow time={time} onChange={update.mutate} />}
      </ListSection>
      {update.data === "denied" && (
        <Notice tone="warning" message={t("reminder.denied")}>
          <Button label={t("common.openSettings")} onPress={device.systemSettings.openSettings} />
        </Notice>
      )}
      {update.isError && <Notice tone="danger" message={t("common.saveFailed")} />}
    </>
  );
}
