import { MAX_PARSED_TEXT_LENGTH } from "../../constants/capture";
import type { Priority, Schedule } from "../../types/tasks";
import { groupBy } from "../collections";
import { normalizeText } from "../text";
import { extractSchedule } from "./extractSchedule";
import { createPhraseScanner, type PhraseScanner } from "./phraseScanner";

// Load this module through `loadCaptureParser`, which keeps chrono-node out of the app's startup.

/** "C#" and "a#b" have no tag. Chinese text needs no space before one. */
const TAG_PATTERN = /(?<![\w#&/])#([\p{L}\p{M}\p{N}_-]+(?:\/[\p{L}\p{M}\p{N}_-]+)*)\/?/gu;
const PRIORITY_PATTERN = /(?<![\w!])!(high|medium|med|low|[高中低])(?![a-z\d\u4E00-\u9FFF])/gi;
const PRIORITY_BY_WORD: Record<string, Priority> = {
  high: "high",
  medium: "medium",
  med: "medium",
  low: "low",
  高: "high",
  中: "medium",
  低: "low",
};
const EMPTY_SCHEDULE: Schedule = {
  scheduleKind: null,
  startDate: null,
  dueDate: null,
  dueTime: null,
  repeatWeekday: null,
  repeatInterval: 1,
};

export interface ParsedCapture extends Schedule {
  title: string;
  priority: Priority | null;
  tags: string[];
  /** The phrases that each value came from. `tags` has one entry for each tag. */
  phrases: { schedule: string[]; priority: string[]; tags: string[][] };
}

function extractTags(scanner: PhraseScanner) {
  // "#12" is a number, as in "Fix bug #12".
  const phrases = scanner.findPhrases(TAG_PATTERN, ([, path = ""]) =>
    /^[\d/_-]+$/.test(path) ? null : path,
  );
  phrases.forEach(scanner.removePhrase);
  const groups = [...groupBy(phrases, (phrase) => normalizeText(phrase.value)).values()];
  return {
    paths: groups.flatMap(([firstPhrase]) => firstPhrase?.value ?? []),
    phrases: groups.map((group) => group.map((phrase) => phrase.text)),
  };
}

function extractPriority(scanner: PhraseScanner) {
  const phrases = scanner.findPhrases(
    PRIORITY_PATTERN,
    ([, word = ""]) => PRIORITY_BY_WORD[word.toLowerCase()] ?? null,
  );
  phrases.forEach(scanner.removePhrase);
  return { value: phrases.at(-1)?.value ?? null, phrases: phrases.map((phrase) => phrase.text) };
}

/** Splits one line of English or Chinese into task fields. `dismissedPhrases` stay in the title. */
export function parseCaptureText(
  text: string,
  now: Date,
  dismissedPhrases: readonly string[] = [],
): ParsedCapture {
  if (text.length > MAX_PARSED_TEXT_LENGTH) return { ...parseCaptureText("", now), title: text };

  const scanner = createPhraseScanner(text.replace(/\s+/g, " ").trim(), dismissedPhrases);
  const tags = extractTags(scanner);
  const priority = extractPriority(scanner);
  const { schedule, phrases } = extractSchedule(scanner, now);
  return {
    ...(schedule ?? EMPTY_SCHEDULE),
    title: scanner.getTitle(),
    priority: priority.value,
    tags: tags.paths,
    phrases: { schedule: phrases, priority: priority.phrases, tags: tags.phrases },
  };
}
