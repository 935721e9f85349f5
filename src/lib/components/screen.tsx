import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { MAX_CONTENT_WIDTH, SPACING } from "@/src/lib/theme";

type Props = {
  /** A StackHeader or a TabHeader. */
  header?: ReactNode;
  /** Stays at the bottom, within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  /** The tab bar already keeps clear of the home indicator. */
  isTab?: boolean;
  children: ReactNode;
};

/** The frame of every route: safe areas, keyboard avoidance and scrolling. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  children,
}: Props): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={theme.styles.page}>
      <View style={[styles.column, insetStyle]}>
        {header}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
