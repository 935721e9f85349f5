import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/lib/contexts/services-context";
import { useSettings } from "@/src/lib/hooks/settings/use-settings";
import { useTodayKey } from "@/src/lib/hooks/use-today-key";
import { logRejection } from "@/src/lib/logger";
import { listReminderDates } from "@/src/lib/practice/reminder-dates";

/** Keeps the scheduled reminders in step with their time, the language and today's progress. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { storage, device } = useServices();
  const { reminderTime } = useSettings();
  const todayKey = useTodayKey();
  const { data: isTodayDone } = useQuery({
    queryKey: ["isDayDone", todayKey],
    queryFn: async () => (await storage.dayPlans.getPlan(todayKey))?.completed ?? false,
  });

  useEffect(() => {
    if (isTodayDone === undefined) return;
    const now = device.clock.getNow();
    const dates = reminderTime === null ? [] : listReminderDates(now, reminderTime, isTodayDone);
    const text = { title: t("reminder.notificationTitle"), body: t("reminder.notificationBody") };
    const notifications = dates.map((date) => ({ ...text, date }));
    logRejection(
      "Scheduling the reminders failed",
      device.notifications.replaceSchedule(notifications, t("reminder.title")),
    );
  }, [device, reminderTime, todayKey, isTodayDone, t]);
}
