import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Headers do not scroll, so their text grows less than content does. */
const MAX_HEADER_FONT_SCALE = 1.35;
/** An icon button's frame sits this far inside its touch target. */
const BUTTON_INSET = 2;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => unknown;
  onClose?: () => unknown;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

/** With neither `onBack` nor `onClose`, it is the large header of a tab. */
export function ScreenHeader({ title, subtitle, onBack, onClose, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const hasLeadingButton = Boolean(onBack ?? onClose);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />}
      {onClose && <IconButton icon={X} label={t("common.close")} onPress={onClose} />}
      <View style={[styles.titles, hasLeadingButton && styles.titlesAfterButton]}>
        {!!title && (
          <Text role="heading" variant={hasLeadingButton ? "heading" : "pageTitle"} {...textProps}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="hint" {...textProps}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN - BUTTON_INSET,
  },
  titles: { flex: 1, paddingLeft: BUTTON_INSET },
  titlesAfterButton: { paddingLeft: 6 },
});
