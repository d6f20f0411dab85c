import type { TFunction } from "i18next";
import type { GraphNode, NodeRelation } from "../../types/graph";
import type { DateFormatter } from "../dates/dateFormatter";

const MAX_QUOTED_LABEL_LENGTH = 48;

export function getNodeLabel({ kind, name }: GraphNode, dates: DateFormatter): string {
  if (kind === "date") return dates.formatShortDate(name);
  return kind === "tag" ? `#${name}` : name;
}

function truncateLabel(label: string): string {
  const characters = Array.from(label);
  if (characters.length <= MAX_QUOTED_LABEL_LENGTH) return label;
  return `${characters.slice(0, MAX_QUOTED_LABEL_LENGTH).join("")}…`;
}

/** Returns a sentence that gives the relation's direction. */
export function describeRelation(
  relation: NodeRelation,
  t: TFunction,
  dates: DateFormatter,
): string {
  return t(`graph.sentences.${relation.kind}`, {
    from: truncateLabel(getNodeLabel(relation.from, dates)),
    to: truncateLabel(getNodeLabel(relation.to, dates)),
  });
}

/** Adds to `label` what the node's color and icon show. */
export function describeNode(node: GraphNode, label: string, t: TFunction): string {
  const parts = [label];
  if (node.kind === "task")
    parts.push(t(`tasks.categories.${node.category}`), t(`graph.statuses.${node.state}`));
  if (node.kind === "tag" && node.isCollapsible)
    parts.push(t("tags.taskCount", { count: node.taskCount }));
  return parts.join(t("common.listSeparator"));
}
