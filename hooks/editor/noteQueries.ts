import { getAttachmentUri } from "../../services/attachments/accountDirectory";
import { listActivity } from "../../services/editor/activity";
import { listTagPaths, listTagSummaries, type TagSearch } from "../../services/editor/tags";
import { listTaskRelations, type RelationDirection } from "../../services/editor/taskRelations";
import type { Attachment } from "../../types/notes";
import { useAccountQuery } from "../useAccountQuery";

export const INITIAL_SECTION_ROW_COUNT = 8;

const PAGED = { shouldKeepPreviousData: true, gcTime: 0 };

export function useTagPaths(search: TagSearch) {
  return useAccountQuery(
    ["tags", "paths", search],
    (context) => listTagPaths(context, search),
    PAGED,
  );
}

export function useTagSummaries(search: TagSearch) {
  return useAccountQuery(
    ["tags", "summaries", search],
    (context) => listTagSummaries(context, search),
    PAGED,
  );
}

export function useTaskRelations(taskId: string, direction: RelationDirection, rowLimit: number) {
  const request = { taskId, direction, rowLimit };
  return useAccountQuery(
    ["tasks", "relations", request],
    (context) => listTaskRelations(context, request),
    PAGED,
  );
}

export function useActivity(taskId: string, rowLimit: number) {
  return useAccountQuery(
    ["tasks", "activity", taskId, rowLimit],
    (context) => listActivity(context, taskId, rowLimit),
    PAGED,
  );
}

/** Loads the first page of each section of the detail, so that they appear together. */
export function useAreSectionsPending(taskId: string): boolean {
  const queries = [
    useTaskRelations(taskId, "incoming", INITIAL_SECTION_ROW_COUNT),
    useTaskRelations(taskId, "outgoing", INITIAL_SECTION_ROW_COUNT),
    useActivity(taskId, INITIAL_SECTION_ROW_COUNT + 1),
  ];
  // A failed query is pending again while it retries, which must not unmount its section.
  return queries.some((query) => query.isPending && !query.isFetched);
}

export function useAttachmentDisplayUri(attachment: Attachment) {
  return useAccountQuery(
    ["attachments", "displayUri", attachment.relativePath],
    (context) => context.adapters.fileSystem.getDisplayUri(getAttachmentUri(context, attachment)),
    { staleTime: "static" },
  );
}
