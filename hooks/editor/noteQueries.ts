import { getAttachmentUri } from "../../services/attachments/accountDirectory";
import { listTagPaths, listTagSummaries, type TagSearch } from "../../services/editor/tags";
import type { Attachment } from "../../types/notes";
import { useAccountQuery } from "../useAccountQuery";

const PAGED_QUERY_OPTIONS = { shouldKeepPreviousData: true, gcTime: 0 };

export function useTagPaths(search: TagSearch) {
  return useAccountQuery(
    ["tags", "paths", search],
    (context) => listTagPaths(context, search),
    PAGED_QUERY_OPTIONS,
  );
}

export function useTagSummaries(search: TagSearch) {
  return useAccountQuery(
    ["tags", "summaries", search],
    (context) => listTagSummaries(context, search),
    PAGED_QUERY_OPTIONS,
  );
}

export function useAttachmentDisplayUri(attachment: Attachment) {
  return useAccountQuery(
    ["attachments", "displayUri", attachment.relativePath],
    (context) => context.adapters.fileSystem.getDisplayUri(getAttachmentUri(context, attachment)),
    { staleTime: "static" },
  );
}
