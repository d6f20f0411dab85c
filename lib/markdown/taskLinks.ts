import type { LinkBinding, LinkedText, TextRange } from "../../types/notes";
import { groupBy } from "../collections";
import { parseNote } from "./parseNote";
import { replaceTokens, unlinkTokens } from "./rewriteNote";
import { formatTaskLink } from "./tokenSyntax";

/** Returns each token's binding by token index. Surplus tokens share the last one of their title. */
export function matchBindings({ text, links }: LinkedText): (LinkBinding | undefined)[] {
  if (links.length === 0) return [];
  const linksByTitle = groupBy(links, (link) => link.title);
  return parseNote(text).tokens.map((token) => {
    const candidates = token.kind === "taskLink" ? linksByTitle.get(token.value) : undefined;
    return candidates && candidates.length > 1 ? candidates.shift() : candidates?.[0];
  });
}

export function listUnboundTitles(linkedText: LinkedText): string[] {
  const bindings = matchBindings(linkedText);
  const tokens = parseNote(linkedText.text).tokens.filter(
    (token, tokenIndex) => token.kind === "taskLink" && !bindings[tokenIndex],
  );
  return [...new Set(tokens.map((token) => token.value))];
}

/** Rewrites the links whose task has another title in `titleByTaskId`. */
export function retitleLinks(
  linkedText: LinkedText,
  titleByTaskId: ReadonlyMap<string, string>,
): LinkedText {
  const bindings = matchBindings(linkedText).map(
    (link) => link && { ...link, title: titleByTaskId.get(link.taskId) ?? link.title },
  );
  const text = replaceTokens(linkedText.text, (token, tokenIndex) => {
    const title = bindings[tokenIndex]?.title ?? token.value;
    return title === token.value ? undefined : formatTaskLink(title);
  });
  return { text, links: bindings.filter((link) => link !== undefined) };
}

/** Turns the links to `taskIds` into plain text. */
export function unlinkTasks(linkedText: LinkedText, taskIds: ReadonlySet<string>): LinkedText {
  const bindings = matchBindings(linkedText);
  return {
    text: unlinkTokens(linkedText.text, (_, tokenIndex) =>
      taskIds.has(bindings[tokenIndex]?.taskId ?? ""),
    ),
    links: bindings
      .filter((link) => link !== undefined)
      .filter((link) => !taskIds.has(link.taskId)),
  };
}

/** Whether one title is bound to different tasks, so that the order of `links` matters. */
export function hasEqualTitles(links: readonly LinkBinding[]): boolean {
  const taskIdByTitle = new Map(links.map((link) => [link.title, link.taskId]));
  return links.some((link) => taskIdByTitle.get(link.title) !== link.taskId);
}

/**
 * Returns the bindings for `nextText`, which is `previous.text` with `range` replaced. Links outside
 * `range` keep their task. Unused bindings come last, so that a retyped link finds its task again.
 */
export function realignLinks(
  previous: LinkedText,
  nextText: string,
  range: TextRange,
  insertedLink?: LinkBinding,
): LinkBinding[] {
  const shift = nextText.length - previous.text.length;
  const bindings = matchBindings(previous);
  const linkByOffset = new Map<number, LinkBinding | undefined>();
  parseNote(previous.text).tokens.forEach(({ start, end }, tokenIndex) => {
    if (end <= range.start) linkByOffset.set(start, bindings[tokenIndex]);
    else if (start >= range.end) linkByOffset.set(start + shift, bindings[tokenIndex]);
  });
  if (insertedLink) linkByOffset.set(range.start, insertedLink);

  const keptLinks = new Set(linkByOffset.values());
  const unusedLinks = groupBy(
    previous.links.filter((link) => !keptLinks.has(link)),
    (link) => link.title,
  );
  const links = parseNote(nextText)
    .tokens.filter((token) => token.kind === "taskLink")
    .flatMap(
      ({ start, value }) =>
        linkByOffset.get(start) ??
        unusedLinks.get(value)?.shift() ??
        previous.links.find((link) => link.title === value) ??
        [],
    );
  return [...links, ...[...unusedLinks.values()].flat()];
}
