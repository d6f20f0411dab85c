import type { Attachment } from "../../types/notes";
import { escapeMarkdown } from "./tokenSyntax";

/** Enough of an id to tell one task's attachments apart, and short enough to edit around. */
const ID_SUFFIX_LENGTH = 8;

export function isOpenableUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)/i.test(url);
}

export function getAttachmentUrl({ id }: Attachment): string {
  return `attachment:${id.slice(-ID_SUFFIX_LENGTH)}`;
}

export function formatImageReference(attachment: Attachment): string {
  return `![${escapeMarkdown(attachment.fileName)}](${getAttachmentUrl(attachment)})`;
}

export function removeImageReferences(text: string, attachment: Attachment): string {
  return text.replace(/!\[(?:\\.|[^\\\]\n])*\]\((attachment:[^)\n]+)\)\n?/g, (reference, url) =>
    url === getAttachmentUrl(attachment) ? "" : reference,
  );
}
