/** Indents a JSON request body, and shows the line breaks and quotes in its strings unescaped. */
export function formatPayload(body: string): string {
  return JSON.stringify(JSON.parse(body), null, 1).replace(/\\([n"\\])/g, (_, character: string) =>
    character === "n" ? "\n" : character,
  );
}
