import { useWindowDimensions } from "react-native";

/** Both are in points at the default text size, so large text makes a screen count as smaller. */
const MIN_TALL_SCREEN_HEIGHT = 760;
const MIN_WIDE_SCREEN_WIDTH = 260;

/** Whether there is room for decoration above the text, and for anything beside it. */
export function useScreenSize(): { isTallScreen: boolean; isWideScreen: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTallScreen: height / fontScale >= MIN_TALL_SCREEN_HEIGHT,
    isWideScreen: width / fontScale >= MIN_WIDE_SCREEN_WIDTH,
  };
}
