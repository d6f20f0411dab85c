import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lock from "lucide-react-native/icons/lock";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIUS } from "../../constants/design/tokens";
import {
  ANCHOR_GAP,
  LABEL_FONT_SIZE,
  LABEL_GAP,
  LABEL_LINE_HEIGHT,
  LABEL_WIDTH,
  PILL_PADDING,
} from "../../constants/graph";
import { createStyleHook, useColors } from "../../contexts/ThemeContext";
import type { GraphNode, SceneNode } from "../../types/graph";
import { CATEGORY_ICONS } from "../shared/taskBadges";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { getNodeColor } from "./graphStyles";

const STATE_ICONS = { done: Check, blocked: Lock, overdue: CircleAlert };

interface NodeBodyProps {
  node: GraphNode;
  label: string;
  isFilled: boolean;
}

/** Fills its parent with a task's disc, or with the pill of a tag or date. */
export const NodeBody = memo(function NodeBody({ node, label, isFilled }: NodeBodyProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = getNodeColor(node);

  if (node.kind !== "task") {
    const isCollapsible = node.kind === "tag" && node.isCollapsible;
    return (
      <View
        style={[layout.center, styles.pill, styles[node.kind], isCollapsible && styles.collapsible]}
      >
        <Text color={color} numberOfLines={1} allowFontScaling={false} style={styles.text}>
          {label}
        </Text>
      </View>
    );
  }
  const categoryIcon = CATEGORY_ICONS[node.category];
  return (
    <>
      <View
        style={[
          layout.center,
          styles.disc,
          isFilled ? styles.filled : { borderColor: colors[color] },
        ]}
      >
        <Icon
          icon={node.state === "open" ? categoryIcon : STATE_ICONS[node.state]}
          size={28}
          color={isFilled ? "onPrimary" : color}
        />
      </View>
      {node.state !== "open" && (
        <View style={[layout.center, styles.categoryBadge]}>
          <Icon icon={categoryIcon} size={16} strokeWidth={2.5} color={node.category} />
        </View>
      )}
    </>
  );
});

interface NodeLabelProps {
  sceneNode: SceneNode;
  /** Moves the label below the bottom anchor. */
  hasAnchors?: boolean;
}

/** A task's title, or a large tag's task count, below the node. */
export const NodeLabel = memo(function NodeLabel({ sceneNode, hasAnchors }: NodeLabelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { node, shape, label } = sceneNode;
  if (node.kind === "date" || (node.kind === "tag" && !node.isCollapsible)) return null;

  const top = shape.y + shape.halfHeight + LABEL_GAP + (hasAnchors ? ANCHOR_GAP + LABEL_GAP : 0);
  return (
    <Text
      testID="graph-label"
      numberOfLines={hasAnchors ? 1 : 2}
      allowFontScaling={false}
      style={[styles.text, styles.label, { left: shape.x - LABEL_WIDTH / 2, top }]}
    >
      {/* The background of a nested text follows its lines, and so hides little of an edge. */}
      <Text
        color={node.kind === "tag" ? "secondary" : "text"}
        allowFontScaling={false}
        style={[styles.text, styles.backdrop]}
      >
        {node.kind === "tag" ? t("tags.taskCount", { count: node.taskCount }) : label}
      </Text>
    </Text>
  );
});

const useStyles = createStyleHook((colors) => ({
  disc: { flex: 1, borderWidth: 3, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  filled: { borderColor: colors.accent, backgroundColor: colors.primary },
  categoryBadge: {
    position: "absolute",
    top: -6,
    right: -8,
    width: 28,
    height: 28,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  pill: { flex: 1, paddingHorizontal: PILL_PADDING },
  tag: { borderRadius: RADIUS.pill, backgroundColor: colors.doneTint },
  collapsible: { borderWidth: 2, borderColor: colors.life },
  date: {
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.muted,
  },
  text: { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_LINE_HEIGHT, fontWeight: "600" },
  label: { position: "absolute", width: LABEL_WIDTH, textAlign: "center" },
  backdrop: { backgroundColor: colors.labelBackdrop },
}));
