import { useWindowDimensions } from "react-native";

/** In points at the default text size. */
const MIN_TALL_SCREEN_HEIGHT = 760;

/** Whether the screen has room for decoration beside its essential content. */
export function useTallScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_SCREEN_HEIGHT;
}
