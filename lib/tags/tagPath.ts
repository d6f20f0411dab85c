import { z } from "zod";
import { MAX_TAG_PATH_LENGTH } from "../../constants/limits";
import { countCharacters, normalizeText } from "../text";
import { withMessage } from "../validation";

/** Returns the stored form of a typed path: ` ＃Work ／ reports/` gives `Work/reports`. It can be empty. */
export function normalizeTagPath(path: string): string {
  return path
    .normalize("NFKC")
    .replace(/^[\s#/]+/, "")
    .split("/")
    .map((segment) => segment.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("/");
}

export const tagPathSchema = z
  .string()
  .overwrite(normalizeTagPath)
  .min(1, withMessage("tags.errors.nameRequired"))
  .refine(
    (path) => countCharacters(path) <= MAX_TAG_PATH_LENGTH,
    withMessage("tasks.errors.tagTooLong"),
  );

export function isSameTag(path: string, otherPath: string): boolean {
  return normalizeText(path) === normalizeText(otherPath);
}

/** Whether `path` is `rootPath` or a tag below it. */
export function isInTagSubtree(path: string, rootPath: string): boolean {
  return normalizeText(`${path}/`).startsWith(normalizeText(`${rootPath}/`));
}

/** Returns `path`, which is in the subtree of `rootPath`, with that root renamed. */
export function replaceTagRoot(path: string, rootPath: string, newRootPath: string): string {
  return [newRootPath, ...path.split("/").slice(rootPath.split("/").length)].join("/");
}
