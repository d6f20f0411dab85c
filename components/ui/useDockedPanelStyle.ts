import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";

/** The style of a panel that sits on the tab bar or the keyboard. */
export function useDockedPanelStyle() {
  return useStyles().panel;
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    paddingVertical: SPACING.xs,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -6px 16px ${colors.shadow}`,
  },
}));
