import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ListRow } from "@/src/lib/components/list-row";
import { useServices } from "@/src/lib/contexts/services-context";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { ReminderTime } from "@/src/lib/data/settings";
import { useLanguage } from "@/src/lib/hooks/use-language";
import { applyReminderTime } from "@/src/lib/practice/reminder-dates";

type Props = { time: ReminderTime; onChange: (time: ReminderTime) => void };

/** iOS shows its time picker inside the row, and Android opens a dialog. */
export function ReminderTimeRow({ time, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isDark } = useTheme();
  const value = applyReminderTime(useServices().device.clock.getNow(), time);
  const rowProps = { icon: "clock-outline", title: t("reminder.time") } as const;
  const pickerProps = {
    mode: "time",
    value,
    onValueChange: (_: unknown, date: Date): void =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  } as const;

  if (Platform.OS === "ios") {
    const picker = (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={rowProps.title}
        display="compact"
        locale={language}
        themeVariant={isDark ? "dark" : "light"}
      />
    );
    return <ListRow {...rowProps} trailing={picker} />;
  }
  return (
    <ListRow
      {...rowProps}
      detail={value.toLocaleTimeString(language, { hour: "numeric", minute: "2-digit" })}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
