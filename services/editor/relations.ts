import { sql } from "kysely";
import { z } from "zod";
import { AppError } from "../../lib/AppError";
import { unlinkTokens } from "../../lib/markdown/rewriteNote";
import { unlinkTasks } from "../../lib/markdown/taskLinks";
import { isSameTag, normalizeTagPath, tagPathSchema } from "../../lib/tags/tagPath";
import { normalizeText } from "../../lib/text";
import { parseInput } from "../../lib/validation";
import type { LinkedText, RelationEdge } from "../../types/notes";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";
import { addDependency } from "../tasks/dependencies";
import { setParent } from "../tasks/hierarchy";
import { getTaskRow } from "../tasks/taskRows";
import { loadStoredTexts, rewriteTexts } from "./storedTexts";
import { insertManualTags } from "./taskTags";

/** Matches the `relations` rows that stand behind `edge`. */
function buildEdgeSql(accountId: string, edge: RelationEdge) {
  const source = sql`accountId = ${accountId} and fromTaskId = ${edge.fromTaskId} and kind = ${edge.kind}`;
  if (edge.kind === "dateMention") return sql<boolean>`${source} and toDate = ${edge.toDate}`;
  if (edge.kind !== "tag") return sql<boolean>`${source} and toTaskId = ${edge.toTaskId}`;
  const pathKey = normalizeText(normalizeTagPath(edge.tagPath));
  return sql<boolean>`${source}
    and toTagId = (select id from tags where accountId = ${accountId} and pathKey = ${pathKey})`;
}

async function hasRelation(context: ServiceContext, edge: RelationEdge): Promise<boolean> {
  if (edge.kind === "parentChild") {
    return (await getTaskRow(context, edge.toTaskId)).parentId === edge.fromTaskId;
  }
  const query = context.database.selectFrom("relations").select("id");
  return (await query.where(buildEdgeSql(context.accountId, edge)).limit(1).execute()).length > 0;
}

async function validateNewEdge(context: ServiceContext, edge: RelationEdge): Promise<void> {
  await getTaskRow(context, edge.fromTaskId);
  if (edge.kind === "dateMention") parseInput(z.iso.date(), edge.toDate);
  if ("toTaskId" in edge) {
    await getTaskRow(context, edge.toTaskId);
    if (edge.toTaskId === edge.fromTaskId) {
      throw new AppError("tasks.errors.cycle", `toTaskId equals fromTaskId ${edge.fromTaskId}`);
    }
  }
  if (await hasRelation(context, edge)) {
    throw new AppError("tasks.errors.duplicateRelation", `Relation ${JSON.stringify(edge)} exists`);
  }
}

/**
 * Creates a relation that no text stands behind. It refuses a loop, a duplicate and a deleted task
 * with an `AppError`. A `parentChild` edge replaces the child's previous parent.
 */
export function createRelation(context: ServiceContext, edge: RelationEdge) {
  return runUndoableAction(context, async (context) => {
    await validateNewEdge(context, edge);
    const { fromTaskId } = edge;
    if (edge.kind === "dependency") {
      await addDependency(context, { predecessorId: fromTaskId, successorId: edge.toTaskId });
    } else if (edge.kind === "parentChild") {
      await setParent(context, { taskId: edge.toTaskId, parentId: fromTaskId });
    } else if (edge.kind === "tag") {
      const path = parseInput(tagPathSchema, edge.tagPath);
      await insertManualTags(context, [{ taskId: fromTaskId, path }]);
    } else {
      const target =
        edge.kind === "dateMention" ? { toDate: edge.toDate } : { toTaskId: edge.toTaskId };
      const createdAt = getCurrentInstant(context);
      await context.database
        .insertInto("relations")
        .values({
          ...createRowKey(context),
          ...target,
          kind: edge.kind,
          fromTaskId,
          origin: "manual",
          createdAt,
        })
        .execute();
    }
  });
}

function unlinkEdge(linkedText: LinkedText, edge: RelationEdge): Partial<LinkedText> {
  if ("toTaskId" in edge) return unlinkTasks(linkedText, new Set([edge.toTaskId]));
  const text = unlinkTokens(linkedText.text, ({ kind, value }) =>
    edge.kind === "tag"
      ? kind === "tag" && isSameTag(value, normalizeTagPath(edge.tagPath))
      : kind === "date" && value === edge.toDate,
  );
  return { text };
}

/** Deletes the edge. Each token that stands behind it becomes plain text. */
export function deleteRelation(context: ServiceContext, edge: RelationEdge) {
  return runUndoableAction(context, async (context) => {
    if (edge.kind === "parentChild") {
      if (await hasRelation(context, edge))
        await setParent(context, { taskId: edge.toTaskId, parentId: null });
      return;
    }
    const edgeSql = buildEdgeSql(context.accountId, edge);
    await rewriteTexts(context, await loadStoredTexts(context, edgeSql), (text) =>
      unlinkEdge(text, edge),
    );
    await context.database.deleteFrom("relations").where(edgeSql).execute();
  });
}
