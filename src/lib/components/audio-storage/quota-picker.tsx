import { Picker } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { QUOTA_CHOICES_MB, type QuotaMB } from "@/src/lib/data/settings";
import { MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY } from "@/src/lib/theme";

/** Shows all three choices on the iOS wheel, in points. */
const WHEEL_HEIGHT = 132;

type Props = { quotaMB: QuotaMB; onChange: (quotaMB: QuotaMB) => void };

export function QuotaPicker({ quotaMB, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The app's theme can differ from the system's, which the native picker would otherwise follow.
  const colorStyle = { color: colors.text, backgroundColor: colors.surfaceMuted };
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <Picker
        accessibilityLabel={t("audioStorage.quotaLabel")}
        mode="dropdown"
        selectedValue={quotaMB}
        // Only the index keeps its type on every platform.
        onValueChange={(_value, index) => onChange(QUOTA_CHOICES_MB[index])}
        dropdownIconColor={colors.text}
        style={[styles.picker, colorStyle]}
        itemStyle={[styles.wheel, { color: colors.text }]}
      >
        {QUOTA_CHOICES_MB.map((choice) => (
          <Picker.Item key={choice} label={`${choice} MB`} value={choice} style={colorStyle} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.card },
  picker: { minHeight: MIN_TARGET_SIZE, borderWidth: 0, fontSize: TYPOGRAPHY.body.fontSize },
  wheel: { height: WHEEL_HEIGHT },
});
