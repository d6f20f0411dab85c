import { z } from "zod";
import type { Attachment } from "../../types/notes";

export const attachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  // No segment starts with a dot, so the path cannot leave the account's directory.
  relativePath: z.string().regex(/^[\w-]+(\/[\w-][\w.-]*)+$/),
  mime: z.string(),
  sizeBytes: z.int().min(0),
});

/** SVG is left out because it can refer to remote resources. */
export function isImage({ mime }: Attachment): boolean {
  return /^image\/(jpeg|png|gif|webp|heic|heif|avif|bmp)$/i.test(mime);
}

/** Returns the extension with its dot, or nothing if `fileName` has no plain ASCII extension. */
export function getFileExtension(fileName: string): string {
  return /\.[a-z\d]{1,10}$/i.exec(fileName)?.[0] ?? "";
}

/** Returns a name that every file system accepts: no separator, and fewer than 255 bytes. */
export function toSafeFileName(fileName: string): string {
  const extension = getFileExtension(fileName);
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\\/:*?"<>|%#[\]\n\r\t]|^\./g, "_");
  return (Array.from(stem).slice(0, 60).join("") || "_") + extension;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1024) return `${sizeBytes} B`;
  const kilobytes = Math.round(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
