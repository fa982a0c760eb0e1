import { useWindowDimensions } from "react-native";

const MIN_RAIL_WIDTH = 700;
const MIN_RAIL_HEIGHT = 320;
const MIN_LIST_PANE_WIDTH = 1000;

/** A wide tablet has rail, list and detail; a narrow one rail and one pane; a phone neither. */
export function useLayout(): { hasRail: boolean; hasListPane: boolean } {
  const { width, height } = useWindowDimensions();
  const hasRail = width >= MIN_RAIL_WIDTH && height >= MIN_RAIL_HEIGHT;
  return { hasRail, hasListPane: hasRail && width >= MIN_LIST_PANE_WIDTH };
}
