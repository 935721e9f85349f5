import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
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
  useAnnouncement(title);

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
      containerComponent={ModalContainer}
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

/** VoiceOver ignores only the siblings of a modal view, so this must wrap the whole sheet. */
function ModalContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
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
  container: { pointerEvents: "box-none" },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: RADIUS.round },
});
