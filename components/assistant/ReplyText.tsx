import { removeUnclosedBold } from "../../lib/assistant/removeUnclosedBold";
import { MarkdownView } from "../shared/MarkdownView";

/** A model's Markdown, whose links open nothing. */
export function ReplyText({ text, isIncomplete }: { text: string; isIncomplete: boolean }) {
  return (
    <MarkdownView text={isIncomplete ? removeUnclosedBold(text) : text} isNavigationDisabled />
  );
}
