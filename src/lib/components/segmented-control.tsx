import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

type Props<Value> = {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
          >
            <AppText variant="label" color={isSelected ? "onAccent" : "text"} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments wrap onto further lines when large text makes them too wide.
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
