import { useTranslation } from "react-i18next";
import type { Tone } from "../../constants/design/tokens";
import type { GraphNode, Neighborhood, SceneNode } from "../../types/graph";
import { Badge } from "../ui/Badge";
import { NodeHalo } from "./NodeHighlights";

interface DependencyProps {
  nodes: SceneNode[];
  neighborhood: Neighborhood;
}

function getDependencyTone(
  node: GraphNode,
  { predecessorIds, successorIds }: Neighborhood,
): Tone | null {
  if (node.kind !== "task") return null;
  if (predecessorIds.includes(node.id)) return node.state === "done" ? "done" : "urgent";
  return successorIds.includes(node.id) ? "accent" : null;
}

/** Marks what the neighborhood's task waits for, and what it unblocks. */
export function DependencyHalos({ nodes, neighborhood }: DependencyProps) {
  return nodes.map(({ node, shape }) => {
    const tone = getDependencyTone(node, neighborhood);
    return tone && <NodeHalo key={node.id} shape={shape} tone={tone} />;
  });
}

/** Names and counts the colors of `DependencyHalos`. */
export function DependencyKey({ nodes, neighborhood }: DependencyProps) {
  const { t } = useTranslation();
  const countNodes = (tone: Tone) =>
    nodes.filter(({ node }) => getDependencyTone(node, neighborhood) === tone).length;
  const doneCount = countNodes("done");
  const openCount = countNodes("urgent");
  return (
    <>
      {doneCount > 0 && <Badge tone="done" label={t("graph.waitedFor", { count: doneCount })} />}
      {(openCount > 0 || doneCount === 0) && (
        <Badge tone="urgent" label={t("graph.waitsFor", { count: openCount })} />
      )}
      <Badge tone="accent" label={t("tasks.badges.unblocks", { count: countNodes("accent") })} />
    </>
  );
}
