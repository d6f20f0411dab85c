import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type ColorName } from "../../constants/design/tokens";
import { HighlightedText } from "./HighlightedText";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ListRowProps extends Pick<
  TouchableProps,
  "onPress" | "role" | "aria-checked" | "aria-label" | "disabled"
> {
  title: string;
  /** The part of `title` to highlight. */
  searchText?: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: LucideIcon;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    searchText,
    subtitle,
    titleColor,
    icon,
    iconColor,
    leading,
    value,
    trailing,
    hasChevron,
    ...touchableProps
  } = props;
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={iconColor ?? titleColor} />}
      <View style={styles.textsAndValue}>
        <View style={styles.texts}>
          <Text color={titleColor} numberOfLines={3}>
            {searchText ? <HighlightedText text={title} query={searchText} /> : title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="hint">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text color="hint" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="hint" />}
    </>
  );

  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  // With large text, the value moves below the title so that no word is broken.
  textsAndValue: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flexGrow: 1, maxWidth: "100%" },
  value: { maxWidth: "100%", marginRight: -SPACING.xs },
});
