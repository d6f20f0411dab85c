import { useRef, useState } from "react";
import type { TextInput, TextInputSelectionChangeEvent } from "react-native";
import { useAccount } from "../../contexts/AccountContext";
import { buildListContinuation, findChangedRange, type TextEdit } from "../../lib/editor/textEdits";
import {
  findTrigger,
  getTriggerText,
  LINK_END_PATTERN,
  type Trigger,
  type TriggerKind,
} from "../../lib/editor/triggers";
import { hasEqualTitles, listUnboundTitles, realignLinks } from "../../lib/markdown/taskLinks";
import { findLinkCandidates } from "../../services/editor/linkTargets";
import type { LinkBinding, LinkedText, TextRange } from "../../types/notes";
import { useInputOverride } from "./useInputOverride";

interface NoteInputOptions {
  /** The task that owns the text, to which it cannot link. Null for a new task. */
  taskId: string | null;
  initialContent: LinkedText;
  onChange?: (content: LinkedText) => void;
}

function toCursor(offset: number): TextRange {
  return { start: offset, end: offset };
}

/** Drives a Markdown input. The text is kept in a ref, so ordinary typing renders nothing. */
export function useNoteInput({ taskId, initialContent, onChange }: NoteInputOptions) {
  const { serviceContext } = useAccount();
  const inputRef = useRef<TextInput>(null);
  const contentRef = useRef(initialContent);
  const selectionRef = useRef(toCursor(initialContent.text.length));
  const { textProps, isOverriding, overrideInput, releaseInput } = useInputOverride(
    initialContent.text,
  );
  const [trigger, setTrigger] = useState<Trigger | null>(null);
  /** For each typed title that names several tasks, those tasks. */
  const [ambiguities, setAmbiguities] = useState<LinkBinding[][]>([]);

  function setContent(content: LinkedText) {
    contentRef.current = content;
    onChange?.(content);
  }

  function setText(text: string, changedRange: TextRange, insertedLink?: LinkBinding) {
    const previous = contentRef.current;
    const shouldRealign = insertedLink !== undefined || hasEqualTitles(previous.links);
    setContent({
      text,
      links: shouldRealign
        ? realignLinks(previous, text, changedRange, insertedLink)
        : previous.links,
    });
  }

  function addLinks(links: LinkBinding[]) {
    setContent({ ...contentRef.current, links: [...contentRef.current.links, ...links] });
  }

  /** Hands the current text to the input. Call it also before the input is mounted again. */
  function refreshInput() {
    overrideInput(contentRef.current.text, selectionRef.current);
  }

  function applyEdit(edit: TextEdit, insertedLink?: LinkBinding) {
    const { text } = contentRef.current;
    setText(text.slice(0, edit.start) + edit.text + text.slice(edit.end), edit, insertedLink);
    selectionRef.current = toCursor(edit.start + (edit.cursorOffset ?? edit.text.length));
    setTrigger(null);
    refreshInput();
    inputRef.current?.focus();
  }

  async function bindTypedLinks() {
    const titles = listUnboundTitles(contentRef.current);
    const candidatesByTitle = await findLinkCandidates(serviceContext, titles);
    const groups = [...candidatesByTitle.values()].map((candidates) =>
      candidates.filter((link) => link.taskId !== taskId),
    );
    addLinks(groups.filter((candidates) => candidates.length === 1).flat());
    setAmbiguities(groups.filter((candidates) => candidates.length > 1));
  }

  /** Both platforms report a multiline input's new text before its new selection. */
  function readTypedText(text: string) {
    const previousText = contentRef.current.text;
    const range = findChangedRange(previousText, text, selectionRef.current);
    const cursor = range.end + text.length - previousText.length;
    releaseInput();
    setText(text, range);
    selectionRef.current = toCursor(cursor);

    const continuation =
      text.slice(range.start, cursor) === "\n" && buildListContinuation(text, cursor);
    if (continuation) return applyEdit(continuation);
    setTrigger(findTrigger(text, cursor));
    if (LINK_END_PATTERN.test(text.slice(Math.max(0, range.start - 1), cursor))) {
      // If the lookup fails, Save binds these titles or reports the database error.
      bindTypedLinks().catch(() => undefined);
    }
  }

  function readSelection({ nativeEvent: { selection } }: TextInputSelectionChangeEvent) {
    const { start, end } = selectionRef.current;
    // During an override, the event still describes the text that is being replaced.
    if (isOverriding || (selection.start === start && selection.end === end)) return;
    selectionRef.current = selection;
    if (trigger) setTrigger(findTrigger(contentRef.current.text, selection.end));
  }

  /** Opens or closes a picker from the toolbar. Formats apply to the selection and type no trigger. */
  function toggleTrigger(kind: TriggerKind) {
    if (trigger?.kind === kind) return setTrigger(null);
    if (trigger?.query === "" && !trigger.isSelection) applyEdit({ ...trigger, text: "" });
    const { start, end } = selectionRef.current;
    if (kind === "format") return setTrigger({ kind, query: "", start, end, isSelection: true });

    const { text } = contentRef.current;
    applyEdit({ start, end, text: getTriggerText(kind, text, start) + text.slice(start, end) });
    setTrigger(findTrigger(contentRef.current.text, selectionRef.current.end));
  }

  /** Without `link`, the title stays unlinked. */
  function resolveAmbiguity(link?: LinkBinding) {
    if (link) addLinks([link]);
    setAmbiguities(ambiguities.slice(1));
  }

  return {
    taskId,
    trigger,
    ambiguousLinks: ambiguities[0],
    inputProps: {
      ...textProps,
      ref: inputRef,
      multiline: true,
      onChangeText: readTypedText,
      onSelectionChange: readSelection,
    },
    getContent: () => contentRef.current,
    getSelection: () => selectionRef.current,
    focusInput: () => inputRef.current?.focus(),
    closeTrigger: () => setTrigger(null),
    applyEdit,
    refreshInput,
    toggleTrigger,
    resolveAmbiguity,
  };
}

export type NoteInput = ReturnType<typeof useNoteInput>;
