/** Removes the `**` that an incomplete reply has not closed, which Markdown would show as text. */
export function removeUnclosedBold(replyText: string): string {
  const lastLine = replyText.slice(replyText.lastIndexOf("\n") + 1);
  const delimiterCount = lastLine.split("**").length - 1;
  return delimiterCount % 2 === 0 ? replyText : replyText.replace(/\*\*([^*]*)\*?$/, "$1");
}
