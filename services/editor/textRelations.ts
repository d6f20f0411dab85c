import { sql } from "kysely";
import { parseNote } from "../../lib/markdown/parseNote";
import { matchBindings } from "../../lib/markdown/taskLinks";
import { normalizeText } from "../../lib/text";
import type { LinkBinding } from "../../types/notes";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { insertRows, toSqlList } from "../database/statements";
import { findLinkCandidates, loadTargetTitles } from "./linkTargets";
import { ensureTags } from "./taskTags";

/** A task's body or, with `logEntryId`, one of its log entries. */
export interface TextSource {
  taskId: string;
  logEntryId?: string | null;
  text: string;
  links?: LinkBinding[];
}

type Mention = ReturnType<typeof listMentions>[number];

/** In a log entry, only task links make relations. */
function listMentions({ taskId, logEntryId = null, text, links = [] }: TextSource) {
  const { tokens } = parseNote(text);
  const bindings = matchBindings({ text, links });
  return tokens
    .map(({ kind, value }, tokenIndex) => ({
      taskId,
      logEntryId,
      kind,
      value,
      tokenIndex,
      link: bindings[tokenIndex],
    }))
    .filter(({ kind }) => logEntryId === null || kind === "taskLink");
}

/** Loads what `mentions` refer to, and returns a function that gives one mention's target columns. */
async function loadTargets(context: ServiceContext, mentions: readonly Mention[]) {
  const listUnboundValues = (kind: Mention["kind"]) => [
    ...new Set(
      mentions
        .filter((mention) => mention.kind === kind && !mention.link)
        .map(({ value }) => value),
    ),
  ];
  const titleByTaskId = await loadTargetTitles(
    context,
    mentions.flatMap(({ link }) => link ?? []),
  );
  const candidatesByTitle = await findLinkCandidates(context, listUnboundValues("taskLink"));
  const tagIdByPathKey = await ensureTags(context, listUnboundValues("tag"));

  function findTaskId({ taskId, link, value }: Mention) {
    if (link && !titleByTaskId.has(link.taskId)) return undefined;
    // Three candidates are enough to tell one other task from several.
    const candidates = link ? [link] : (candidatesByTitle.get(value)?.slice(0, 3) ?? []);
    const others = candidates.filter((candidate) => candidate.taskId !== taskId);
    return others.length === 1 ? others[0]?.taskId : undefined;
  }

  return function getTarget(mention: Mention) {
    const { kind, value, logEntryId } = mention;
    if (kind === "tag") return { kind, toTagId: tagIdByPathKey.get(normalizeText(value)) };
    if (kind === "date") return { kind: "dateMention", toDate: value } as const;
    const toTaskId = kind === "taskLink" && findTaskId(mention);
    return toTaskId ? ({ kind: logEntryId ? "log" : "reference", toTaskId } as const) : null;
  };
}

/**
 * Derives the relations of any number of stored texts that have none yet, in a fixed number of
 * queries. A `[[title]]` with no binding links to the only other task of that title, if any.
 */
export async function insertTextRelations(context: ServiceContext, sources: readonly TextSource[]) {
  const mentions = sources.flatMap(listMentions);
  if (mentions.length === 0) return;
  const getTarget = await loadTargets(context, mentions);
  const createdAt = getCurrentInstant(context);
  const rows = mentions.flatMap((mention) => {
    const target = getTarget(mention);
    if (!target) return [];
    const { taskId: fromTaskId, logEntryId, tokenIndex } = mention;
    return {
      ...createRowKey(context),
      fromTaskId,
      logEntryId,
      tokenIndex,
      createdAt,
      origin: "text" as const,
      toTaskId: null,
      toTagId: null,
      toDate: null,
      ...target,
    };
  });
  await insertRows(context.database, "relations", rows);
}

/** Derives the relations of changed texts again. Manual relations stay. */
export async function replaceTextRelations(
  context: ServiceContext,
  sources: readonly TextSource[],
) {
  const keys = sources.map(({ taskId, logEntryId }) => JSON.stringify([taskId, logEntryId]));
  await sql`delete from relations where rowid in (
    select relations.rowid from ${toSqlList(keys)} as source cross join relations
    where accountId = ${context.accountId} and fromTaskId = source.value ->> 0
      and +logEntryId is source.value ->> 1 and origin = 'text')`.execute(context.database);
  await insertTextRelations(context, sources);
}
