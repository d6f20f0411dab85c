import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/design/tokens";
import { Badge } from "./Badge";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";
import { Touchable } from "./Touchable";

interface SectionTitleProps {
  title: string;
  count?: number;
  isDanger?: boolean;
  action?: TextButtonProps;
  isCollapsed?: boolean;
  /** Makes the title a button that collapses and expands the section. */
  onToggle?: () => void;
}

export function SectionTitle(props: SectionTitleProps) {
  const { title, count, isDanger, action, isCollapsed, onToggle } = props;
  const { t } = useTranslation();
  const heading = (
    <>
      <Text
        role="heading"
        aria-level={2}
        variant="sectionTitle"
        color={isDanger ? "danger" : "text"}
        style={layout.shrink}
      >
        {title}
      </Text>
      {count !== undefined && (
        <Badge
          label={t("common.number", { value: count })}
          tone={isDanger ? "danger" : "neutral"}
        />
      )}
    </>
  );

  return (
    <View style={styles.header}>
      {onToggle ? (
        <Touchable
          aria-label={count === undefined ? title : `${title}, ${count}`}
          aria-expanded={!isCollapsed}
          onPress={onToggle}
          style={[layout.row, styles.heading]}
        >
          {heading}
          <Icon icon={isCollapsed ? ChevronRight : ChevronDown} size={14} color="outline" />
        </Touchable>
      ) : (
        <View style={[layout.row, styles.heading]}>{heading}</View>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  heading: { flexGrow: 1, maxWidth: "100%", minHeight: MIN_TOUCH_SIZE },
});
