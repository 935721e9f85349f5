import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useLayoutEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/src/lib/theme";
import { AppText } from "./app-text";

type Props = {
  title: string;
  /** Called when the learner dismisses the sheet by a swipe, the backdrop or the back button. */
  onClose: () => void;
  /** Rendered outside the route, so it can use the services and theme but no navigation hook. */
  children: ReactNode;
};

export function Sheet({ isOpen, ...props }: Props & { isOpen: boolean }): ReactNode {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    modal?.present();
    return () => {
      isMountedRef.current = false;
      // The library leaves a sheet on screen that unmounts before it has begun to open.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default would merge the whole sheet into one element for screen readers.
      accessible={false}
      topInset={insets.top + SPACING.xl}
      backdropComponent={Backdrop}
      // The library's background and handle are announced in English, whatever the language.
      backgroundComponent={null}
      handleComponent={null}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
      // The library also reports the dismissal that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.closeSheet")}
    />
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: RADIUS.round },
});
