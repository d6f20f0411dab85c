import { createParser } from "eventsource-parser";
import type { Protocol } from "./protocol";

/** Takes the next text of a stream, and returns the payloads that it completes. */
type PayloadSplitter = (text: string) => string[];

function createEventSplitter(): PayloadSplitter {
  const payloads: string[] = [];
  const parser = createParser({ onEvent: (event) => payloads.push(event.data) });
  return (text) => {
    parser.feed(text);
    return payloads.splice(0);
  };
}

function createLineSplitter(): PayloadSplitter {
  let incompleteLine = "";
  return (text) => {
    const lines = (incompleteLine + text).split("\n");
    incompleteLine = lines.pop() ?? "";
    return lines;
  };
}

/** Yields the data of each event, or each line, without blank lines and keep-alive comments. */
export async function* readPayloads(
  body: ReadableStream<Uint8Array>,
  streamFormat: Protocol["streamFormat"],
): AsyncGenerator<string> {
  const splitPayloads = streamFormat === "sse" ? createEventSplitter() : createLineSplitter();
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (;;) {
    const { done, value } = await reader.read();
    // The blank line completes a last payload that the server did not terminate.
    const text = done ? "\n\n" : decoder.decode(value, { stream: true });
    yield* splitPayloads(text).filter((payload) => payload.trim() !== "");
    if (done) return;
  }
}
