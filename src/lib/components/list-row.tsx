import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { useScreenSize } from "@/src/lib/hooks/use-screen-size";
import { SPACING, type ColorName } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type RowTextProps = { title: string; detail?: string; icon?: IconName; color?: ColorName };

type ListRowProps = RowTextProps & {
  onPress?: () => void;
  /** Replaces the chevron. It may hold a control only when the row has no `onPress`. */
  trailing?: ReactNode;
};

export function ListRow({ onPress, trailing, ...textProps }: ListRowProps): ReactNode {
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        <RowText {...textProps} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={[textProps.title, textProps.detail].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowText {...textProps} />
      {trailing ?? <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

type SwitchRowProps = RowTextProps & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, for the thumb and for screen readers. */
export function SwitchRow({ value, onChange, ...textProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={textProps.title}
      accessibilityHint={textProps.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText {...textProps} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor="white"
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </Touchable>
  );
}

function RowText({ title, detail, icon, color }: RowTextProps): ReactNode {
  const { isWideScreen } = useScreenSize();

  return (
    <>
      {icon && isWideScreen && <Icon name={icon} color={color ?? "textMuted"} />}
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
