import type { Attachment } from "../../types/notes";
import type { ServiceContext } from "../context";

/** Returns the directory that holds every file of the account, with no trailing slash. */
export function getAccountDirectoryUri({ adapters, accountId }: ServiceContext): string {
  return `${adapters.fileSystem.dataDirectoryUri}/accounts/${accountId}`;
}

export function getAttachmentUri(
  context: ServiceContext,
  { relativePath }: Pick<Attachment, "relativePath">,
): string {
  return `${getAccountDirectoryUri(context)}/${relativePath}`;
}
