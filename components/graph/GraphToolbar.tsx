import Maximize from "lucide-react-native/icons/maximize";
import Spline from "lucide-react-native/icons/spline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIUS, SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { CanvasInteraction } from "../../hooks/graph/useCanvasInteraction";
import type { GraphNode } from "../../types/graph";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";

/** The toolbar covers part of the graph, so its text grows less than content does. */
const MAX_HINT_FONT_SCALE = 1.35;

interface GraphToolbarProps {
  interaction: CanvasInteraction;
  /** Replaces the hint while nothing is selected or dragged. */
  idleContent: ReactNode;
  isZoomedOut: boolean;
  onConnectNode: (node: GraphNode) => void;
  onFit: () => void;
}

/** Says what the next gesture does, within reach of the thumb. */
export function GraphToolbar({
  interaction,
  idleContent,
  isZoomedOut,
  onConnectNode,
  onFit,
}: GraphToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drag, selectedNode, targetNode } = interaction;

  function getHint(): string {
    if (targetNode) return t("graph.hints.release", { label: targetNode.label });
    if (drag) return t(`graph.hints.${drag.mode}`);
    if (selectedNode) return t("graph.hints.selected");
    return t(isZoomedOut ? "graph.hints.zoomedOut" : "graph.hints.idle");
  }

  return (
    <View style={styles.toolbar}>
      <Card isPadded={false} style={[layout.row, styles.card]}>
        {idleContent && !drag && !selectedNode ? (
          <View style={[layout.badgeGroup, styles.content]}>{idleContent}</View>
        ) : (
          <>
            <Icon icon={Spline} size={16} color="accent" />
            <Text
              variant="label"
              color="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
              style={styles.content}
            >
              {getHint()}
            </Text>
          </>
        )}
        {selectedNode && !drag && (
          <TextButton
            label={t("graph.connectTo")}
            onPress={() => onConnectNode(selectedNode.node)}
          />
        )}
      </Card>
      <IconButton icon={Maximize} label={t("graph.fit")} onPress={onFit} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toolbar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - 2,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 6,
    backgroundColor: colors.background,
  },
  card: {
    flex: 1,
    flexWrap: "wrap",
    alignContent: "center",
    rowGap: 0,
    minHeight: 40,
    marginBottom: 2,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  content: { flex: 1, minWidth: "38%", paddingVertical: SPACING.xs },
}));
