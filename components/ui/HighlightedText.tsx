import { Text } from "./Text";

/** Renders `text` inside a `Text`, with the first match of `query` in the accent color. */
export function HighlightedText({ text, query }: { text: string; query: string }) {
  const start = query ? text.toLowerCase().indexOf(query.toLowerCase()) : -1;
  if (start < 0) return text;

  const end = start + query.length;
  return (
    <>
      {text.slice(0, start)}
      <Text variant="bodyStrong" color="accent">
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </>
  );
}
