import Search from "lucide-react-native/icons/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Waypoints from "lucide-react-native/icons/waypoints";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { filterEdges } from "../../lib/graph/nodes";
import type { EdgeKind, Graph } from "../../types/graph";
import { Banner } from "../ui/Banner";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { ScreenHeader } from "../ui/ScreenHeader";
import { GraphLegend } from "./GraphLegend";

interface GraphHeaderProps {
  graph: Graph | undefined;
  /** Whether `graph` is the previous one, shown while the next loads. */
  isLoadingNext: boolean;
  isFiltered: boolean;
  selectedKinds: EdgeKind[];
  onChangeKinds: (kinds: EdgeKind[]) => void;
  onSearch: () => void;
  onFilter: () => void;
  onLoadMore: () => void;
  onCloseNeighborhood: () => void;
}

export function GraphHeader({ graph, selectedKinds, ...props }: GraphHeaderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const taskCount = graph?.nodes.filter((node) => node.kind === "task").length ?? 0;

  function getSubtitle(): string | undefined {
    if (!graph) return undefined;
    const focusNode = graph.nodes.find((node) => node.id === graph.neighborhood?.taskId);
    if (focusNode) return t("graph.around", { title: focusNode.name });
    const relationCount = filterEdges(graph.edges, selectedKinds).length;
    return `${t("tags.taskCount", { count: taskCount })} · ${t("graph.relationCount", { count: relationCount })}`;
  }

  function describeTruncation({ omittedTaskCount }: Graph): string {
    if (omittedTaskCount === 0) return t("graph.truncatedNeighbors");
    return t("graph.truncatedTasks", {
      shownCount: taskCount,
      totalCount: taskCount + omittedTaskCount,
    });
  }

  return (
    <>
      <ScreenHeader title={t("common.tabs.graph")} subtitle={getSubtitle()}>
        {props.isLoadingNext && (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
        )}
        <IconButton icon={Search} label={t("graph.search")} onPress={props.onSearch} />
        {graph?.neighborhood ? (
          <IconButton
            icon={X}
            variant="active"
            label={t("graph.showWholeGraph")}
            onPress={props.onCloseNeighborhood}
          />
        ) : (
          <IconButton
            icon={SlidersHorizontal}
            variant={props.isFiltered ? "active" : "outlined"}
            label={t("graph.filter")}
            onPress={props.onFilter}
          />
        )}
      </ScreenHeader>
      {graph?.nodes.length !== 0 && (
        <GraphLegend selectedKinds={selectedKinds} onChange={props.onChangeKinds} />
      )}
      {graph?.isTruncated && (
        <View style={[layout.screenMargin, styles.banner]}>
          <Banner
            icon={Waypoints}
            message={describeTruncation(graph)}
            action={{ label: t("common.showMore"), onPress: props.onLoadMore }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginVertical: SPACING.xs } });
